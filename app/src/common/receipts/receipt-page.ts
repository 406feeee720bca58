import type { ReceiptRow, WordedReceipt } from '@butcher/core/locales/common/receipt';
import type { Language } from '@butcher/core/locales/text';
import { html, type Html } from '@butcher/core/rules/html';

const rowOf = ({ label, detail, amount }: ReceiptRow): Html =>
  html`<tr>
    <td>${label} <small>${detail}</small></td>
    <td class="amount">${amount}</td>
  </tr>`;

/** Black on white and of no fixed width, so that it suits a till's roll as well as a sheet. */
export const receiptPage = (receipt: WordedReceipt, language: Language): Html =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${receipt.title} · ${receipt.shopName}</title>
        <style>
          body {
            max-width: 140mm;
            margin: auto;
            font:
              11pt/1.4 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1,
          h2 {
            font-family: Georgia, serif;
          }
          p {
            white-space: pre-line;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            font-variant-numeric: tabular-nums;
          }
          tr {
            break-inside: avoid;
          }
          td {
            padding: 2mm 0;
            border-top: 0.5pt solid;
            vertical-align: top;
          }
          small {
            display: block;
          }
          .amount {
            padding-left: 4mm;
            text-align: right;
            white-space: nowrap;
          }
          .total {
            font-size: 13pt;
            font-weight: bold;
          }
        </style>
      </head>
      <body>
        <h1>${receipt.shopName}</h1>
        <p>${receipt.seller.join('\n')}</p>
        <h2>${receipt.title}</h2>
        <p>${receipt.references.join('\n')}</p>
        <table>
          <tbody>
            ${receipt.goods.map(rowOf)}
          </tbody>
          <tbody class="total">
            ${rowOf(receipt.total)}
          </tbody>
        </table>
        <h3>${receipt.vatTitle}</h3>
        <table>
          ${receipt.vat.map(rowOf)}
        </table>
      </body>
    </html>`;
