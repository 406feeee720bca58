import type { FastifyReply } from 'fastify';

const STYLE = `
  :root { --card: #fffdf8; --ink: #211a17; --accent: #7a1f23; --rule: #e2d6c3; --bad: #a3261c }
  @media (prefers-color-scheme: dark) { :root { --card: #271f1c; --ink: #f5ede0; --accent: #f0a39c; --rule: #4a3d37; --bad: #ffab9e } }
  body { margin: 0; background: var(--card); color: var(--ink); font: 17px/1.4 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif }
  main { max-width: 560px; margin: auto; padding: 4px 20px 20px }
  h1 { font-size: 20px; margin: 12px 0 }
  label { display: block; margin: 12px 0; font-weight: 600 }
  label.check { display: flex; gap: 12px; align-items: center; min-height: 44px; font-weight: 400 }
  input[type=checkbox] { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--accent) }
  input[type=text], button { box-sizing: border-box; width: 100%; min-height: 52px; border-radius: 10px; font: inherit }
  input[type=text] { margin-top: 6px; padding: 0 14px; border: 1px solid #8a7b6d; background: none; color: inherit }
  button { margin-bottom: 8px; border: 1px solid var(--accent); background: var(--accent); color: var(--card); font-weight: 600; cursor: pointer }
  button.quiet { background: none; color: var(--accent) }
  button.card { display: flex; justify-content: space-between; align-items: center; gap: 8px; min-height: 44px; margin: 0;
    padding: 0; border: 0; border-top: 1px solid var(--rule); border-radius: 0; background: none; color: inherit; font-size: 16px; font-weight: 400 }
  [role=alert] { color: var(--bad); font-weight: 600 }
  pre { white-space: pre-wrap; font: inherit }
  article { border-top: 1px solid var(--rule) }`;

/** `body` is HTML: whatever a person typed must be escaped before it goes in. */
export const sendPage = (reply: FastifyReply, language: string, title: string, body: string): FastifyReply =>
  reply.type('text/html; charset=utf-8').send(`<!doctype html><html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<meta name="color-scheme" content="light dark"><title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${body}</main></html>`);
