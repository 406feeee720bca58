import type { OrderToCut } from '@butcher/core/contract/cutting';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { paymentStampOf } from '@butcher/core/locales/butcher/payment-stamp';
import { describeAllergens } from '@butcher/core/locales/common/catalog';
import { orderText } from '@butcher/core/locales/common/order';
import { instructionsOf } from '@butcher/core/locales/common/order-line';
import { describePickup } from '@butcher/core/locales/common/pickup-time';
import { capitalize, formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { hasAlcohol } from '@butcher/core/rules/cutting';
import { html, type Html } from '@butcher/core/rules/html';
import { goesThroughTill } from '@butcher/core/rules/till';
import { queryClient } from '../../api/cache';
import { operationQuery } from '../../api/hooks';
import { SERVER_URL } from '../../device/server-url';
import { drawQrCode } from '../../ui/qr-drawing';
import { print, smallLines } from './paper';

type TicketOrder = Omit<OrderToCut, 'ticks'>;

function quantityOn(line: OrderLine, language: Language): string {
  const format = formats[language];
  if (line.unavailable) return orderText[language].unavailable;
  if (line.finalGrams === null) return format.ordered(line);
  const weight = format.weight(line.finalGrams);
  return line.pieceGrams === null ? weight : `${format.quantity('pieces', line.qty)}, ${weight}`;
}

function rowOf(line: OrderLine, language: Language): Html {
  const remarks = smallLines([
    ...formats[language].boxContents(line),
    ...instructionsOf(line, language),
    line.allergens?.length ? describeAllergens(line.allergens, language) : null,
  ]);
  return html`<tr>
    <td><b>${line.label}</b>${remarks}</td>
    <td class="figure"><b>${quantityOn(line, language)}</b></td>
  </tr>`;
}

function ticketOf(order: TicketOrder, publicUrl: string, language: Language): Html {
  const say = cuttingText[language];
  const stamp = paymentStampOf(order, language);
  const { viewBox, path } = drawQrCode(`${publicUrl}/counter/orders/${order.id}`);
  return html`<article>
    <header>
      <div>
        <p>${order.shop.name}</p>
        <h1>${orderText[language].number(order.number)}</h1>
      </div>
      <svg role="img" aria-label="${say.opensOrder}" viewBox="${viewBox}" shape-rendering="crispEdges">
        <path d="${path}" />
      </svg>
    </header>
    <h2>${order.customerName}</h2>
    <p><b>${capitalize(describePickup(order, language))}</b></p>
    ${order.bagPlace && html`<p><b>${say.bagPlace(order.bagPlace)}</b></p>`}
    <table>
      ${order.lines.map((line) => rowOf(line, language))}
    </table>
    ${order.teamNote && html`<p>${say.teamNote(order.teamNote)}</p>`}
    ${hasAlcohol(order) && html`<p><b>${say.checkAge}</b></p>`}
    ${stamp && html`<p class="stamp">${stamp.word} ${smallLines([stamp.amount])}</p>`}
    ${smallLines([
      goesThroughTill(order.payment) ? null : say.payment[order.payment.status],
      order.customerKind === 'contact' ? null : say.askForCode,
    ])}
  </article>`;
}

export async function printTickets(orders: readonly TicketOrder[], language: Language): Promise<void> {
  const { publicUrl } = await queryClient
    .query({ ...operationQuery('get_service_info', {}, { kept: true }), staleTime: 'static' })
    // A ticket is needed most when the network is down.
    .catch(() => ({ publicUrl: SERVER_URL }));
  const tickets = orders.map((order) => ticketOf(order, publicUrl, language));
  await print(cuttingText[language].printTickets, tickets, language);
}
