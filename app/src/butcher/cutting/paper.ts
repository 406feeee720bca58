import type { Language } from '@butcher/core/locales/text';
import { html, type Html } from '@butcher/core/rules/html';
import { printPage } from '../../ui/other-apps';

export const smallLines = (lines: readonly (string | null | undefined)[]): Html[] =>
  lines.flatMap((line) => (line ? html`<small>${line}</small>` : []));

/** Tickets are 72 mm wide: one across a till roll, two across a sheet of A4. */
export const print = (title: string, body: Html | Html[], language: Language): Promise<void> =>
  printPage(
    html`<!doctype html>
      <html lang="${language}">
        <meta charset="utf-8" /><title>${title}</title>
        <style>
          body {
            margin: 0;
            font:
              12pt/1.3 Arial,
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1,
          h2,
          p {
            margin: 0 0 2mm;
          }
          h1 {
            font-size: 20pt;
          }
          h2 {
            font-size: 15pt;
            break-after: avoid;
          }
          body > h2 {
            margin-top: 6mm;
          }
          table {
            width: 100%;
            margin-bottom: 2mm;
            border-collapse: collapse;
          }
          th,
          td {
            padding: 1.5mm 0;
            border-top: 1px solid #999;
            text-align: left;
            vertical-align: top;
          }
          th {
            border-top: 2px solid;
          }
          thead {
            break-after: avoid;
          }
          tr > * + * {
            padding-left: 3mm;
          }
          small {
            display: block;
            font-weight: normal;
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
          header {
            display: flex;
            justify-content: space-between;
          }
          svg {
            flex: none;
            width: 28mm;
            height: 28mm;
          }
          .figure {
            width: 40%;
            text-align: right;
          }
          article .figure {
            overflow-wrap: break-word;
          }
          .narrow {
            width: 1%;
            white-space: nowrap;
          }
          .pointer td {
            padding-block: 0.5mm;
            font-size: 10pt;
          }
          .tick {
            width: 4.5mm;
            height: 4.5mm;
            border: 1px solid;
            line-height: 4.5mm;
            text-align: center;
          }
          .stamp {
            padding: 1.5mm;
            border: 2px solid;
            font-size: 18pt;
            font-weight: bold;
            text-align: center;
          }
        </style>
        ${body}
      </html>`,
    language,
  );
