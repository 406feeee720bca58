// The basket as the first page's script reads and draws it. Only the app writes to it.
import type { EarlyWish } from '@butcher/core/first-page/handover';
import { glyph, priceAndStepper } from '@butcher/core/first-page/stepper';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { html, type Html } from '@butcher/core/rules/html';
import type { Item } from '@butcher/core/rules/items';
import { measureOf } from '@butcher/core/rules/offers';
import { estimateOf, priceLine } from '@butcher/core/rules/pricing';
import { findLine, priceSelection, type ChosenLine, type PricedLine } from '../customer/basket/selection';

export type ShownLine = EarlyWish & Pick<PricedLine, 'item' | 'estimateCents'>;

interface ShownBasket {
  lines: ShownLine[];
  /** The app will ask before it replaces that one. */
  isAnotherShops: boolean;
}

function storedBasket(shopId: string, items: Item[]): ShownBasket {
  try {
    const { state } = JSON.parse(localStorage.getItem('personal:basket') ?? '') as {
      state: { shop: { id: string } | null; lines: ChosenLine[] };
    };
    return {
      lines: priceSelection(state.lines, items),
      isAnotherShops: state.shop?.id !== shopId && state.lines.length > 0,
    };
  } catch {
    return { lines: [], isAnotherShops: false };
  }
}

/** The device's basket, as it will be once the app has taken in `wishes`. */
export function basketAfter(wishes: EarlyWish[], shopId: string, items: Item[]): ShownBasket {
  const { lines, isAnotherShops } = storedBasket(shopId, items);
  const wanted = [
    ...lines.map((line) => findLine(wishes, line.itemId, line.choices) ?? line),
    ...wishes.filter(({ itemId, choices }) => !findLine(lines, itemId, choices)),
  ];
  return {
    isAnotherShops,
    lines: wanted.flatMap(({ itemId, choices, quantity }) => {
      const item = items.find(({ id }) => id === itemId);
      if (!item || quantity === 0) return [];
      return { itemId, choices, quantity, item, estimateCents: priceLine(item, quantity).estimateCents };
    }),
  };
}

/** A stepper for each of the item's lines, or else Add. */
export function steppers(item: Item, lines: ShownLine[], canOrder: boolean, language: Language): Html {
  return html`${(lines.length > 0 ? lines : [{ quantity: 0, choices: [] }]).map(
    ({ quantity, choices }) =>
      html`<div class="buying ${quantity > 0 && 'chosen'}" data-choices="${JSON.stringify(choices)}">
        ${priceAndStepper(item, quantity, canOrder, language)}
        ${choices.length > 0 && html`<p class="label">${choices.join(', ')}</p>`}
      </div>`,
  )}`;
}

export function basketButton(lines: ShownLine[], language: Language): Html {
  const label = storefrontText[language].seeBasket(lines.length, formats[language].euros(estimateOf(lines)));
  return html`<button class="main strong" data-tap="basket">${glyph('ShoppingBasket')}${label}</button>`;
}

/** What stands under the heading of a wide page's basket. */
export function basketPane(lines: ShownLine[], language: Language): Html {
  const format = formats[language];
  if (lines.length === 0) return html`<p>${storefrontText[language].emptyBasket}</p>`;
  const entries = lines.map(
    ({ item, quantity, choices, estimateCents }) =>
      html`<button data-tap="item" value="${item.id}">
        <span class="spread strong">
          <span>${item.label}</span><span>${format.euros(estimateCents)}</span>
        </span>
        ${[format.quantity(measureOf(item), quantity), ...choices].join(' · ')}
      </button>`,
  );
  return html`<div class="lines">${entries}</div>
    ${basketButton(lines, language)}`;
}
