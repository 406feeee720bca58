import { posterText } from '@butcher/core/locales/butcher/poster';
import type { Language } from '@butcher/core/locales/text';
import { DRAWINGS } from '@butcher/core/look/drawings.generated';
import { html, type Html } from '@butcher/core/rules/html';
import { drawQrCode } from '../../ui/qr-drawing';
import { THEMES } from '../../ui/theme';

const { accent, ink, muted } = THEMES.light.counter.colors;
const LONG_NAME = 22;

// Lines and type only: printers leave backgrounds out. It fits one sheet of A4 or of Letter.
const STYLE = html`<style>
  @page {
    size: A4 portrait;
    margin: 12mm;
  }
  html,
  body {
    height: 100%;
    margin: 0;
  }
  main {
    box-sizing: border-box;
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-evenly;
    gap: 4mm;
    min-height: 100%;
    padding: 6mm 10mm;
    border: 2.5mm double ${accent};
    color: ${ink};
    font:
      14pt/1.3 system-ui,
      sans-serif;
    text-align: center;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p,
  ol {
    margin: 0;
  }
  h1 {
    color: ${accent};
    font:
      700 38pt/1.1 Georgia,
      serif;
  }
  h1.long {
    font-size: 24pt;
  }
  h2 {
    font:
      400 26pt/1.2 Georgia,
      serif;
  }
  .ornament {
    display: flex;
    align-items: center;
    gap: 5mm;
    width: 70%;
    fill: ${accent};
  }
  .ornament::before,
  .ornament::after {
    content: '';
    flex: 1;
    border-top: 0.4mm solid ${accent};
  }
  .ornament svg {
    width: 16mm;
  }
  .code {
    width: 92mm;
    border: 0.6mm solid ${accent};
    border-radius: 5mm;
    shape-rendering: crispEdges;
  }
  ol {
    display: flex;
    gap: 6mm;
    padding: 0;
    list-style: none;
  }
  li {
    flex: 1;
  }
  li b {
    display: block;
    color: ${accent};
    font:
      700 24pt Georgia,
      serif;
  }
  p {
    color: ${muted};
    font-size: 12pt;
  }
</style>`;

export function posterOf(shopName: string, link: string, language: Language): Html {
  const say = posterText[language];
  const code = drawQrCode(link);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${shopName}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1 class="${shopName.length > LONG_NAME && 'long'}">${shopName}</h1>
          <div class="ornament">
            <svg viewBox="0 0 512 512"><path d="${DRAWINGS.steak}" /></svg>
          </div>
          <h2>${say.headline}<br /><i>${say.promise}</i></h2>
          <svg class="code" role="img" aria-label="${say.code}" viewBox="${code.viewBox}">
            <path d="${code.path}" />
          </svg>
          <ol>
            ${say.steps.map((step, index) => html`<li><b>${index + 1}</b>${step}</li>`)}
          </ol>
          <p>${say.nothingToInstall}<br />${link}</p>
        </main>
      </body>
    </html>`;
}
