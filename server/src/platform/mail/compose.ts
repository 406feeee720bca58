import type { Language } from '@butcher/core/locales/text';
import { light } from '@butcher/core/look/values';
import escapeHtml from 'escape-html';
import type { Mail } from '../../ports/mailer.ts';

export type MailRow = [label: string, value: string, details?: string];

/** A string is a paragraph. Every part is plain text, and is escaped here and nowhere else. */
export type MailBlock =
  | string
  | { code: string; label?: string }
  | { rows: MailRow[] }
  | { link: string; label: string }
  | { smallPrint: string };

const SMALL = `font-size:15px;color:${light.muted}`;
const CELL = `padding:8px 0;border-top:1px solid ${light.line};vertical-align:top`;
const BUTTON = `display:inline-block;padding:12px 20px;border-radius:10px;background:${light.accent};color:${light.onAccent};font-weight:600;text-decoration:none`;

const textOfRow = ([label, value, details]: MailRow): string =>
  [[label, value].filter(Boolean).join(' — '), ...(details ? details.split('\n') : [])].join('\n  ');

function textOf(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.label ? `${block.label} — ${block.code}` : block.code;
  if ('rows' in block) return block.rows.map(textOfRow).join('\n');
  return 'link' in block ? `${block.label}\n${block.link}` : block.smallPrint;
}

const element = (tag: string, text: string | undefined, style = ''): string =>
  text ? `<${tag} style="${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</${tag}>` : '';

const htmlOfRow = ([label, value, details]: MailRow): string =>
  `<tr><td style="${CELL}">${element('div', label)}${element('div', details, SMALL)}</td>
<td align="right" style="${CELL};padding-left:12px;overflow-wrap:normal">${escapeHtml(value)}</td></tr>`;

function htmlOf(block: MailBlock): string {
  if (typeof block === 'string') return element('p', block);
  if ('smallPrint' in block) return element('p', block.smallPrint, SMALL);
  if ('link' in block)
    return `<p><a href="${escapeHtml(block.link)}" style="${BUTTON}">${escapeHtml(block.label)}</a></p>`;
  if ('rows' in block) {
    return `<table width="100%" style="border-collapse:collapse">${block.rows.map(htmlOfRow).join('\n')}</table>`;
  }
  return `<div style="margin:16px 0;padding:12px;border-radius:14px;background:${light.tint};text-align:center">
${element('div', block.label)}${element('div', block.code, 'font-size:36px;font-weight:700;letter-spacing:6px')}</div>`;
}

/** Writes one content both as text and as HTML. */
export function composeMail(
  to: string,
  language: Language,
  heading: string | [title: string, subtitle: string],
  blocks: MailBlock[],
): Mail {
  const [title, subtitle] = typeof heading === 'string' ? [heading] : heading;
  const subject = subtitle ? `${title} · ${subtitle}` : title;
  return {
    to,
    subject,
    text: blocks.map(textOf).join('\n\n'),
    html: `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:16px 20px;background:${light.paper}">
<div style="max-width:560px;margin:auto;font:17px/1.5 system-ui,sans-serif;color:${light.ink};overflow-wrap:anywhere">
${element('h1', title, `margin:12px 0 4px;font:700 24px/1.3 Georgia,serif;color:${light.accent}`)}
${element('div', subtitle, `color:${light.muted}`)}
${blocks.map(htmlOf).join('\n')}
</div></body></html>`,
  };
}
