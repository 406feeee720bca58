import type { OrderToCut } from '@butcher/core/contract/board';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import { orderText } from '@butcher/core/locales/common/order';
import { instructionsOf } from '@butcher/core/locales/common/order-line';
import { capitalize, formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { hasAlcohol, type Cut, type FamilyOfCuts } from '@butcher/core/rules/cutting';
import { html, type Html } from '../../device/html';
import { printHtml } from '../../device/print';

/** Tickets are 72 mm wide: one across a till roll, two across a sheet of A4. */
const print = (title: string, body: Html | Html[], language: Language): Promise<void> =>
  printHtml(
    html`<!doctype html>
      <html lang="${language}">
        <meta charset="utf-8" /><title>${title}</title>
        <style>
          body {
            margin: 0;
            font:
              12pt/1.3 Arial,
              sans-serif;
          }
          h1,
          h2,
          p {
            margin: 0 0 2mm;
          }
          h2 {
            font-size: 15pt;
            break-after: avoid;
            overflow-wrap: anywhere;
          }
          table + h2 {
            margin-top: 6mm;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          td {
            padding: 2mm 0;
            border-top: 1px solid;
            vertical-align: top;
            overflow-wrap: anywhere;
          }
          td + td {
            width: 40%;
            text-align: right;
            font-weight: bold;
          }
          small {
            display: block;
          }
          tr,
          article {
            break-inside: avoid;
          }
          article {
            display: inline-block;
            box-sizing: border-box;
            width: 72mm;
            padding: 3mm;
            border: 1px dashed;
            vertical-align: top;
          }
        </style>
        ${body}
      </html>`,
  );

function rowOf(line: OrderLine, quantity: string, remarks: string[], language: Language): Html {
  const contents = formats[language].boxContents(line);
  return html`<tr>
    <td><b>${line.label}</b>${[...contents, ...remarks].map((remark) => html`<small>${remark}</small>`)}</td>
    <td>${quantity}</td>
  </tr>`;
}

export function notesOf({ notes }: Cut, language: Language): string[] {
  const say = orderText[language];
  return notes.map(({ orderNumber, line }) =>
    [
      `${say.number(orderNumber)}, ${formats[language].ordered(line)}`,
      ...instructionsOf(line, language),
    ].join(line.choices.length > 0 ? ' · ' : ' '),
  );
}

/** A shop that uses no family gets no heading. */
export const headingOf = ({ family }: FamilyOfCuts, all: FamilyOfCuts[], language: Language): string | null =>
  family ?? (all.length > 1 ? cuttingText[language].otherProducts : null);

export function printCuttingList(date: string, families: FamilyOfCuts[], language: Language): Promise<void> {
  const format = formats[language];
  const title = `${cuttingText[language].title} · ${format.day(date)}`;
  const tables = families.map((family) => {
    const heading = headingOf(family, families, language);
    return html`${heading && html`<h2>${heading}</h2>`}
      <table>
        ${family.cuts.map((cut) => rowOf(cut, format.ordered(cut), notesOf(cut, language), language))}
      </table>`;
  });
  return print(title, [html`<h1>${title}</h1>`, ...tables], language);
}

function ticketRowOf(line: OrderLine, language: Language): Html {
  const say = orderText[language];
  const format = formats[language];
  const remarks = [
    ...instructionsOf(line, language),
    ...(line.allergens?.length ? [describeAllergens(line.allergens, language)] : []),
  ];
  const quantity = line.finalGrams ? format.weight(line.finalGrams) : format.ordered(line);
  return rowOf(line, line.unavailable ? say.unavailable : quantity, remarks, language);
}

export function printTickets(orders: OrderToCut[], language: Language): Promise<void> {
  const say = cuttingText[language];
  const tickets = orders.map(
    (order) =>
      html`<article>
        <p>${order.shop.name}</p>
        <h1>${orderText[language].number(order.number)}</h1>
        <h2>${order.customerName}</h2>
        <p><b>${capitalize(formats[language].moment(order.slotStart))}</b></p>
        <table>
          ${order.lines.map((line) => ticketRowOf(line, language))}
        </table>
        ${hasAlcohol(order) && html`<p><b>${say.checkAge}</b></p>`}
        <small
          >${say.payment[order.payment.status]} ${order.customerKind !== 'contact' && say.askForCode}</small
        >
      </article>`,
  );
  return print(say.printTickets, tickets, language);
}
