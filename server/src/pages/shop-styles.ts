import { FIRST_PAGE_ID } from '@butcher/core/first-page/handover';
import { SHOP_PANES } from '@butcher/core/look/shopfront';
import { dark, light, radius, space, width } from '@butcher/core/look/values';

const variablesOf = (values: Record<string, string | number>, unit = ''): string =>
  Object.entries(values)
    .map(([name, value]) => `--${name}: ${value}${unit};`)
    .join(' ');

/** Add is not shown while it could neither work nor know the basket. */
const BEFORE_SCRIPT = `#${FIRST_PAGE_ID}:not([data-live])`;

/** The app's own styles for what `shopBody` draws. None of them reaches the app, which is laid out under it. */
export const SHOP_STYLES = `
#${FIRST_PAGE_ID} ~ #root { visibility: hidden }
#${FIRST_PAGE_ID} {
  ${variablesOf(light)} ${variablesOf(space, 'px')} --control: ${radius.control}px;
  position: fixed; inset: 0; display: flex; flex-direction: column;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
  background: var(--paper); color: var(--muted); overflow-wrap: break-word;
  font: 1rem/1.375rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  font-variant: tabular-nums;
}
@media (prefers-color-scheme: dark) { #${FIRST_PAGE_ID} { ${variablesOf(dark)} } }
:where(#${FIRST_PAGE_ID} *) { box-sizing: border-box; min-width: 0; margin: 0 }
:where(#${FIRST_PAGE_ID} button) {
  display: flex; align-items: center; justify-content: center; flex-shrink: 0; min-width: 48px; min-height: 48px;
  padding: 0; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; touch-action: manipulation;
}
:where(#${FIRST_PAGE_ID} button:is(:active, :disabled)) { opacity: 0.5 }
[data-tap][aria-busy] { animation: waiting 0.6s infinite alternate }
@keyframes waiting { to { opacity: 0.4 } }

.strong { font-size: 1.0625rem; line-height: 1.5rem }
.strong, .label, .condition { font-weight: 600; color: var(--ink) }
.condition { color: var(--warn) }
.heading { font: min(1.3125rem, 35.7px)/min(1.6875rem, 45.9px) Fraunces, Georgia, serif; color: var(--accent); white-space: pre-line }
.one-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.badge { width: fit-content; padding: 2px var(--s); border-radius: 6px; background: var(--warnTint) }
.notice { padding: var(--m); border-radius: var(--control); background: var(--warnTint); color: var(--warn) }
.notice.plain { background: var(--tint); color: var(--ink) }
.glyph { flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
.fact { display: flex; gap: var(--s) }
.fact .glyph { height: 1.375rem }
.spread { display: flex; justify-content: space-between; gap: var(--xs) }
.spread > :last-child { flex: none }
.outline, .stepper { border: 1.5px solid; border-radius: var(--control); color: var(--accent) }
.outline { gap: var(--s); padding: var(--s) var(--l) }
.picture {
  position: relative; display: grid; place-items: center; flex: none; width: var(--size); height: var(--size);
  overflow: hidden; border-radius: var(--control); background: var(--tint);
}
.picture svg { height: calc(0.62 * var(--size)); fill: var(--accent) }
.picture img { position: absolute; width: 100%; height: 100%; object-fit: cover }

.sign div, .scroller > div { max-width: ${width.column}px; margin: auto }
.sign div { display: flex; align-items: center; gap: var(--xs); min-height: 64px; padding: var(--xs); padding-right: var(--s) }
.sign h1 {
  display: -webkit-box; flex: 1; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 3;
  font: min(1.3125rem, 27.3px)/min(1.6875rem, 35.1px) Fraunces, Georgia, serif;
}
.awning { flex: none; width: 100%; height: 18px; margin-top: 2px }
.panes { display: flex; flex: 1; width: 100%; min-height: 0; margin: auto }
.panes > nav, .basket { display: none }
.scroller { flex: 1; overflow: hidden auto }
.scroller > div { padding: 0 var(--l) var(--l) }
.scroller h2 { padding-top: var(--l) }

.header, .facts { display: flex; flex-direction: column; gap: var(--xs) }
.header { gap: var(--m); padding: var(--m) 0 var(--xs) }
.header > .picture { width: 100% }
.welcome { display: flex; flex-wrap: wrap; align-items: center; gap: var(--m) }
.welcome > :last-child { flex: 1 11.25rem }

.bar { padding-top: var(--s); background: var(--paper) }
@media (min-width: 20em) { .bar { position: sticky; top: 0; z-index: 1 } }
.bar > div { display: flex; flex-wrap: wrap }
.bar > :first-child { gap: var(--s) }
@media (max-width: ${width.phone - 1}px) { .bar > :last-child { margin-inline: calc(-1 * var(--m)) } }
.bar .outline { padding-inline: var(--m) }
.bar [role=tab] { flex-grow: 1; padding: var(--xs) 2px; border-bottom: 3px solid var(--line); font-weight: 600 }
.bar [aria-selected=true] { border-color: var(--accent); color: var(--accent) }
.search { position: relative; display: flex; flex: 1 140px; align-items: center }
.search .glyph { position: absolute; left: var(--m); pointer-events: none }
.search input {
  width: 100%; min-height: 52px; padding: var(--m); padding-left: 44px; appearance: none;
  border: 1px solid var(--outline); border-radius: var(--control);
  background: var(--card); color: var(--ink); font-family: inherit; font-size: 1.125rem;
}
.search ::placeholder { color: var(--muted) }
@media (max-width: 19em) { .bar .glyph { display: none } .search input { padding-left: var(--m) } }

[data-item] { position: relative; display: flex; flex-direction: column; padding: var(--m) 0; border-bottom: 1px solid var(--line) }
[data-item] > button { position: absolute; inset: 0; width: 100%; border-radius: ${radius.card}px }
[data-item] > button:is(:active, [aria-busy]) { background: var(--line) }
.about, .buying { position: relative; display: flex; align-items: start; gap: var(--m); pointer-events: none }
.about .picture { margin-bottom: -64px }
.about > :last-child { flex: 1 }
.buying { flex-wrap: wrap; gap: var(--xs); margin-left: 76px; padding-top: var(--xs) }
.price { display: grid; flex: 1 4.5rem; align-content: center; min-height: 50px }
.stepper { display: flex; margin-left: auto; pointer-events: auto }
.stepper [name=more] { gap: var(--xs); padding: 0 var(--m) }
.quantity { flex-shrink: 1; min-width: 72px; color: var(--ink); text-decoration: underline dotted }
.buying + .buying { margin-top: 0; padding-top: var(--s) }
.chosen .stepper { background: var(--tint) }
.chosen :is(.price .strong, .label) { color: var(--accent) }
.chosen .label { width: 100%; margin-top: calc(-1 * var(--xs)) }
.rest { padding: var(--xxl); text-align: center }

.footer { padding: var(--m) var(--l); border-top: 1px solid var(--line); background: var(--card); box-shadow: 0 env(safe-area-inset-bottom) var(--card) }
.footer:empty { display: none }
.main {
  gap: var(--s); width: 100%; max-width: ${width.column - 2 * space.l}px; min-height: 56px; margin: auto; padding: var(--s) var(--l);
  border-radius: var(--control); background: var(--accent); color: var(--onAccent);
}

${BEFORE_SCRIPT} .stepper { visibility: hidden }
body > noscript { position: fixed; inset: auto 0 0; z-index: 1; padding: ${space.l}px; background: Canvas; font-family: sans-serif }
.late { position: absolute; inset: auto var(--l) var(--l); visibility: hidden; animation: late 0s 20s forwards }
.late a { display: inline-block; padding: var(--m) 0 }
@keyframes late { to { visibility: visible } }

@media (min-width: ${SHOP_PANES.gridFromWidth}px) {
  .sign div, .panes { max-width: ${width.wide}px }
  .scroller > div { max-width: none }
  .shelf { display: grid; grid-template-columns: 1fr 1fr; gap: var(--m); padding-top: var(--m) }
  [data-item], .basket { padding: var(--m); border: 1px solid var(--line); border-radius: ${radius.card}px; background: var(--card) }
  .about .picture { margin: 0 }
  .buying { margin: auto 0 0; padding-top: var(--s) }
}
@media (min-width: ${SHOP_PANES.fromWidth}px) {
  .bar .outline, .footer { display: none }
  .panes > nav { display: grid; align-content: start; gap: var(--l); width: ${SHOP_PANES.families}px; padding: var(--l) 0 var(--l) var(--s); overflow: hidden auto }
  .panes > nav div > * { justify-content: start; width: 100%; padding: var(--xs) var(--m); border-radius: var(--control); color: var(--ink); text-align: start }
  .panes > nav button { font-size: 1.0625rem; line-height: 1.5rem }
  .panes > nav [aria-current=true] { background: var(--tint); color: var(--accent); font-weight: 600 }
  .basket { display: flex; flex-direction: column; gap: var(--m); align-self: start; width: ${SHOP_PANES.basket}px; max-height: 95%; margin: var(--m) var(--l) 0 0; padding: var(--l) }
  .basket h2 { color: var(--ink) }
  .basket > div { display: contents }
  .lines { overflow: hidden auto }
  .lines button { display: block; width: 100%; padding: var(--s) 0; text-align: start }
  .lines button + button { border-top: 1px solid var(--line) }
  .lines .spread { gap: var(--m) }
  .lines .spread > :last-child { font-weight: 400 }
}`;
