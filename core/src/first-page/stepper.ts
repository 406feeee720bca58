import { catalogText } from '../locales/common/catalog.ts';
import { describePrice, storefrontText } from '../locales/customer/storefront.ts';
import { formats } from '../locales/formats.ts';
import type { Language } from '../locales/text.ts';
import { GLYPHS } from '../look/glyphs.generated.ts';
import { canStillBeOrdered } from '../rules/availability.ts';
import { html, type Html } from '../rules/html.ts';
import { repeatingSteps, stepsFrom, type Item } from '../rules/items.ts';
import { measureOf } from '../rules/offers.ts';

// prettier-ignore
export const glyph = (name: keyof typeof GLYPHS, size = 22): Html =>
  html`<svg class="glyph" aria-hidden="true" width="${size}" height="${size}" viewBox="0 0 24 24">${{ markup: GLYPHS[name] }}</svg>`;

/** What a box holds for the guests chosen, or for those that Add would give. */
export function boxContents(
  { contents, usualQuantity }: Item,
  quantity: number,
  language: Language,
): Html | null {
  const format = formats[language];
  const guests = quantity || usualQuantity;
  if (!contents?.length) return null;
  return html`<p class="label">${storefrontText[language].contentsFor(format.quantity('guests', guests))}</p>
    ${contents.map(
      ({ label, measure, perGuest }) =>
        html`<div class="spread">
          <p>${label}</p>
          <p>${format.quantity(measure, perGuest * guests)}</p>
        </div>`,
    )}`;
}

/** A row's price and stepper, for the server to draw and the page's script to draw again. */
export function priceAndStepper(item: Item, quantity: number, canOrder: boolean, language: Language): Html {
  const say = catalogText[language];
  const { label } = item;
  const { price, detail } = describePrice(item, quantity, language);
  const { less, more } = stepsFrom(item, quantity);
  const repeats = repeatingSteps(item, quantity);
  const shown = formats[language].quantity(measureOf(item), quantity);
  const buttons =
    quantity === 0
      ? html`<button name="more" value="${more}" aria-label="${say.addNamed(label)}">
          ${say.add}${glyph('Plus', 24)}
        </button>`
      : html`<button
            name="less"
            value="${less}"
            aria-label="${less === 0 ? say.remove(label) : say.less(label)}"
            ${repeats.less && 'data-repeats'}
          >
            ${glyph(less === 0 ? 'Trash' : 'Minus', 26)}
          </button>
          <button class="quantity" data-tap="item" value="${item.id}" aria-label="${label}, ${shown}">
            ${shown}
          </button>
          <button
            name="more"
            value="${more}"
            aria-label="${say.more(label)}"
            ${repeats.more && 'data-repeats'}
            ${quantity >= item.maxQuantity && 'disabled'}
          >
            ${glyph('Plus', 24)}
          </button>`;
  return html`<div class="price">
      <p class="strong">${price}</p>
      ${detail !== null && html`<p>${detail}</p>`}
    </div>
    ${(quantity > 0 || (canOrder && canStillBeOrdered(item))) && html`<div class="stepper strong">${buttons}</div>`}`;
}
