import type { Language } from '@butcher/core/locales/text';
import escapeHtml from 'escape-html';
import type { Mail } from '../ports/mailer.ts';

/** A string is a paragraph. Every part is plain text, and is escaped here and nowhere else. */
export type MailBlock =
  | string
  | { code: string }
  | { rows: [label: string, value: string][] }
  | { link: string; label: string }
  | { smallPrint: string };

function textOf(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('rows' in block) return block.rows.map((row) => row.filter(Boolean).join(' — ')).join('\n');
  return 'link' in block ? `${block.label}\n${block.link}` : block.smallPrint;
}

const paragraph = (text: string, style = ''): string =>
  `<p style="${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;

function htmlOf(block: MailBlock): string {
  if (typeof block === 'string') return paragraph(block);
  if ('code' in block) return paragraph(block.code, 'font-size:36px;font-weight:700;letter-spacing:6px');
  if ('smallPrint' in block) return paragraph(block.smallPrint, 'font-size:14px;color:#5f534b');
  if ('link' in block) {
    return `<p><a href="${escapeHtml(block.link)}" style="color:#7a1f23;font-weight:700">${escapeHtml(block.label)}</a></p>`;
  }
  const cell = 'padding:8px 0;border-top:1px solid #e2d6c3;vertical-align:top';
  const rows = block.rows.map(
    ([label, value]) =>
      `<tr><td style="${cell}">${escapeHtml(label)}</td><td align="right" style="${cell}">${escapeHtml(value)}</td></tr>`,
  );
  return `<table width="100%" style="border-collapse:collapse">${rows.join('')}</table>`;
}

/** Writes one content both as text and as HTML. */
export function composeMail(to: string, language: Language, subject: string, blocks: MailBlock[]): Mail {
  return {
    to,
    subject,
    text: blocks.map(textOf).join('\n\n'),
    html: `<!doctype html><html lang="${language}"><meta charset="utf-8"><body style="margin:0;padding:24px;background:#faf4e8">
<div style="max-width:560px;margin:auto;font:17px/1.5 system-ui,sans-serif;color:#211a17">
<h1 style="font:700 24px Georgia,serif;color:#7a1f23">${escapeHtml(subject)}</h1>
${blocks.map(htmlOf).join('\n')}
</div></body></html>`,
  };
}
