import type { OrderToCut, ProductTotal } from '@butcher/core/contract/cutting';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describeUncovered, paymentStampOf } from '@butcher/core/locales/butcher/payment-stamp';
import {
  describePortion,
  describeSizesLeft,
  describeTime,
  describeTotal,
  type Section,
} from '@butcher/core/locales/butcher/portions';
import { orderText } from '@butcher/core/locales/common/order';
import { capitalize, formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { fromAToZ, type Filing } from '@butcher/core/rules/a-to-z';
import { hasAlcohol, type Cut, type Portion } from '@butcher/core/rules/cutting';
import { html, type Html } from '@butcher/core/rules/html';
import { print, smallLines } from './paper';

interface Sheet {
  /** The day or days that it covers. */
  period: string;
  summary: string;
  /** When the server was last heard: a list printed offline is older than its paper. */
  readAt: number;
  language: Language;
}

function printList(
  name: string,
  body: Html | Html[],
  { period, summary, readAt, language }: Sheet,
): Promise<void> {
  const moment = new Date(readAt).toLocaleString('fr-FR', {
    timeZone: 'Europe/Paris',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return print(
    `${name} · ${period}`,
    html`<h1>${name} ${smallLines([capitalize(period)])}</h1>
      <p>${summary} ${smallLines([cuttingText[language].asOf(moment)])}</p>
      ${body}`,
    language,
  );
}

const underHeadings = <Item>(sections: Section<Item>[], draw: (items: Item[]) => Html | Html[]): Html[] =>
  sections.map(({ heading, data }) => html`${heading && html`<h2>${heading}</h2>`} ${draw(data)}`);

const tickCell = (isTicked: boolean): Html =>
  html`<td class="narrow"><div class="tick">${isTicked && 'X'}</div></td>`;

function portionRowOf(portion: Portion, language: Language): Html {
  const { size, forWhom, instructions, remarks, warnings } = describePortion(portion, language);
  return html`<tr>
    ${tickCell(portion.status === 'cut')}
    <td><b>${[size, ...warnings].join(' · ')}</b> ${instructions.join(' ')} ${smallLines(remarks)}</td>
    <td class="figure">${forWhom}</td>
  </tr>`;
}

export function printCuttingList(sections: Section<Cut>[], sheet: Sheet): Promise<void> {
  const { language } = sheet;
  const tableOf = (cut: Cut): Html =>
    html`<table>
      <thead>
        <tr>
          <th colspan="2">${cut.label} ${smallLines([describeSizesLeft(cut, language)])}</th>
          <th class="figure">${describeTotal(cut, language)}</th>
        </tr>
      </thead>
      ${cut.portions.map((portion) => portionRowOf(portion, language))}
    </table>`;
  return printList(
    cuttingText[language].title,
    underHeadings(sections, (cuts) => cuts.map(tableOf)),
    sheet,
  );
}

export function printTotals(sections: Section<ProductTotal>[], sheet: Sheet): Promise<void> {
  const say = cuttingText[sheet.language];
  const rowOf = (product: ProductTotal): Html =>
    html`<tr>
      <td><b>${product.label}</b> · ${say.orders(product.orderCount)}</td>
      <td class="figure"><b>${describeTotal(product, sheet.language)}</b></td>
    </tr>`;
  const tables = underHeadings(
    sections,
    (products) =>
      html`<table>
        ${products.map(rowOf)}
      </table>`,
  );
  return printList(say.totals.title, tables, sheet);
}

/** Under a name's other words, it has no contents and no box to tick. */
function pickupRowOf({ order, heading, see }: Filing<OrderToCut>, language: Language): Html {
  const say = cuttingText[language];
  const stamp = paymentStampOf(order, language);
  const number = orderText[language].number(order.number);
  const amount = stamp?.amount ?? describeUncovered(order, language);
  if (see !== null) {
    return html`<tr class="pointer">
      <td></td>
      <td>${heading}</td>
      <td>${number} · ${say.aToZ.see(see)}</td>
      <td>${order.bagPlace}</td>
      <td>${stamp?.word} ${amount}</td>
    </tr>`;
  }
  const contents = order.lines
    .filter(({ unavailable }) => !unavailable)
    .map((line) => `${line.label}, ${formats[language].ordered(line)}`);
  const day = formats[language].dayTile(order.slotStart.date);
  return html`<tr>
    ${tickCell(false)}
    <td style="width: 24%"><b>${heading}</b> ${smallLines([order.customerPhone])}</td>
    <td>
      ${number} · ${day.label} ${day.detail} · ${describeTime(order, language)}
      ${smallLines([...contents, order.teamNote && say.teamNote(order.teamNote), hasAlcohol(order) ? say.checkAge : null])}
    </td>
    <td><b>${order.bagPlace}</b></td>
    <td style="width: 22%"><b>${stamp?.word}</b><br />${amount}</td>
  </tr>`;
}

/** Enough to hand these orders over without the network. */
export function printFromAToZ(orders: readonly OrderToCut[], sheet: Sheet): Promise<void> {
  const { title, columns } = cuttingText[sheet.language].aToZ;
  const table = html`<table>
    <thead style="white-space: nowrap">
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    ${fromAToZ(orders).map((filing) => pickupRowOf(filing, sheet.language))}
  </table>`;
  return printList(title, table, sheet);
}
