import type { OutputOf } from '@butcher/core/contract/operations';
import type { Shop } from '@butcher/core/contract/shops';
import { FIRST_PAGE_ID, type FirstPageTap } from '@butcher/core/first-page/handover';
import { boxContents, glyph, priceAndStepper } from '@butcher/core/first-page/stepper';
import { basicText } from '@butcher/core/locales/common/basics';
import { catalogText, describeAllergens, describeConditions } from '@butcher/core/locales/common/catalog';
import { describeStanding } from '@butcher/core/locales/customer/shop-standing';
import { directoryOf, storefrontText } from '@butcher/core/locales/customer/storefront';
import type { Language } from '@butcher/core/locales/text';
import { drawingOf, type Drawing } from '@butcher/core/look/drawings';
import { DRAWINGS } from '@butcher/core/look/drawings.generated';
import { paintOf, specialityOf } from '@butcher/core/look/shopfront';
import { canOrderFrom } from '@butcher/core/rules/availability';
import { SECTIONS, type Section } from '@butcher/core/rules/catalog';
import { html, type Html } from '@butcher/core/rules/html';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { firstSectionOf, headedShelves, shelvesOf, type Shelf } from '@butcher/core/rules/shelves';

/** About three screens of a phone. */
const ITEMS_DRAWN = 16;
/** More than a phone shows at first. */
const ITEMS_PAINTED_FIRST = 6;

/** Without `tabindex`, Safari gives a tapped button no focus, by which the script knows a tap that came before it. */
const tap = (kind: FirstPageTap, value = ''): Html => html`data-tap="${kind}" value="${value}" tabindex="0"`;

const picture = (photoUrl: string | null, drawing: Drawing, size: number): Html =>
  html`<div class="picture" aria-hidden="true" style="--size: ${size}px">
    <svg viewBox="0 0 512 512"><path d="${DRAWINGS[drawing]}" /></svg>
    ${photoUrl !== null && html`<img src="${photoUrl}" alt="" loading="lazy" />`}
  </div>`;

const fact = (icon: Html, text: string): Html =>
  html`<div class="fact">
    ${icon}
    <p>${text}</p>
  </div>`;

function sign(shop: Shop, language: Language): Html {
  const { ground, letters, stripe, canvas, stripeWidth: width } = paintOf(shop);
  return html`<div class="sign" style="background: ${ground}; color: ${letters}">
      <div>
        <button ${tap('back')} aria-label="${basicText[language].back}">${glyph('ArrowLeft', 26)}</button>
        <h1>${shop.name}</h1>
        <button ${tap('about')} aria-label="${storefrontText[language].about}">${glyph('Info', 26)}</button>
      </div>
    </div>
    <svg class="awning" aria-hidden="true">
      <pattern
        id="stripes"
        x="50%"
        width="${2 * width}"
        height="18"
        patternUnits="userSpaceOnUse"
        patternTransform="translate(${-Math.floor(width / 2)})"
      >
        ${[stripe, canvas].map((fill, index) => html`<rect x="${index * width}" y="-18" width="${width}" height="36" rx="${width / 2}" fill="${fill}" />`)}
      </pattern>
      <rect width="100%" height="18" fill="url(#stripes)" />
    </svg>`;
}

function header(shop: Shop, today: string, language: Language): Html {
  const say = storefrontText[language];
  const { hours, warning, canOrder, announcements } = describeStanding(shop, today, language);
  const welcome = html`<div class="welcome">
    ${shop.photoUrl === null && picture(null, specialityOf(shop), 72)}
    <div>
      <p class="heading">${say.welcome.title}</p>
      <p>${say.welcome.text}</p>
    </div>
  </div>`;
  return html`<div class="header">
    ${shop.photoUrl !== null && picture(shop.photoUrl, specialityOf(shop), 140)}
    ${warning !== null && html`<div class="notice">${fact(glyph('CircleAlert'), warning)}</div>`}
    ${announcements.map(({ text }) => html`<div class="notice plain">${fact(glyph('Info'), text)}</div>`)}
    ${canOrder && welcome}
    <div class="facts">
      ${fact(glyph('MapPin', 20), shop.addressText)} ${hours !== null && fact(glyph('Clock', 20), hours)}
    </div>
    ${canOrder && html`<button class="outline strong" ${tap('request')}>${glyph('ChefHat')}${say.requestProposal}</button>`}
  </div>`;
}

function bar(current: Section, hasFamilies: boolean, language: Language): Html {
  const say = storefrontText[language];
  const tabs = SECTIONS.map(
    (section) =>
      html`<button role="tab" aria-selected="${String(section === current)}" ${tap('section', section)}>
        ${catalogText[language].sections[section]}
      </button>`,
  );
  return html`<div class="bar">
    <div>
      <div class="search">
        <input
          type="search"
          maxlength="100"
          autocomplete="off"
          aria-label="${say.search}"
          placeholder="${hasFamilies ? say.searchInShort : say.search}"
        />
        ${glyph('Search')}
      </div>
      ${hasFamilies && html`<button class="outline strong" ${tap('families')}>${glyph('List')}${say.browse}</button>`}
    </div>
    <div role="tablist" aria-label="${say.sections}">${tabs}</div>
  </div>`;
}

function row(item: Item, shop: Shop, today: string, language: Language): Html {
  const say = storefrontText[language];
  const options = item.choices.flatMap((choice) => choice.options);
  return html`<div role="group" aria-label="${item.label}" data-item="${item.id}">
    <button ${tap('item', item.id)} aria-label="${say.see(item.label)}"></button>
    <div class="about">
      ${picture(item.photoUrl && `${item.photoUrl}/thumbnail`, drawingOf(item), 64)}
      <div>
        <div class="spread">
          <p class="strong">${item.label}</p>
          ${glyph('ChevronRight')}
        </div>
        ${item.allergens?.length !== 0 && html`<p>${describeAllergens(item.allergens, language)}</p>`}
        ${options.length > 0 && html`<p class="one-line">${say.choices(options)}</p>`}
        ${item.soldOutOn === today && html`<p class="condition badge">${catalogText[language].soldOut}</p>`}
        ${describeConditions(item, language).map((condition) => html`<p class="condition">${condition}</p>`)}
        <div class="contents">${boxContents(item, 0, language)}</div>
      </div>
    </div>
    <div class="buying">${priceAndStepper(item, 0, canOrderFrom(shop, today), language)}</div>
  </div>`;
}

function firstShelves(shelves: Shelf[], shop: Shop, today: string, language: Language): Html {
  const shown = headedShelves(shelves, firstSectionOf(shelves), storefrontText[language].otherProducts);
  const all = shown.flatMap(({ items }) => items);
  const first = new Set(all.slice(0, ITEMS_DRAWN));
  const later = new Set(all.slice(ITEMS_PAINTED_FIRST));
  // A browser skips over <noscript>, which the script opens after the first paint. A crawler reads it as it is.
  const inTurn = (items: Item[], content: Html): Html =>
    items.every((item) => later.has(item)) ? html`<noscript>${content}</noscript>` : content;
  const drawn = shown.map(({ heading, items }) => {
    const rows = items
      .filter((item) => first.has(item))
      .map((item) => inTurn([item], row(item, shop, today, language)));
    return (
      rows.length > 0 &&
      html`${heading !== null && inTurn(items, html`<h2 class="heading">${heading}</h2>`)}
        <div class="shelf">${rows}</div>`
    );
  });
  return html`${drawn} ${all.length > first.size && html`<p class="rest">${basicText[language].loading}…</p>`}`;
}

function familiesPane(shelves: Shelf[], language: Language): Html {
  const sections = directoryOf(shelves, language).map(
    ({ title, entries }) =>
      html`<div>
        <p class="heading">${title}</p>
        ${entries.map(({ label, shelf: { key } }) => html`<button aria-current="${String(key === shelves[0]?.key)}" ${tap('shelf', key)}>${label}</button>`)}
      </div>`,
  );
  return html`<nav aria-label="${storefrontText[language].browse}">${sections}</nav>`;
}

/** The app's shop screen as it first shows. A journey holds the two to the same pixels. */
export function shopBody(answer: OutputOf<'get_shop'>, language: Language): Html {
  const { shop, families, today } = answer;
  const say = storefrontText[language];
  const shelves = shelvesOf(itemsOf(answer), families);
  return html`<main id="${FIRST_PAGE_ID}">
    ${sign(shop, language)}
    <div class="panes">
      ${families.length > 0 && familiesPane(shelves, language)}
      <div class="scroller">
        <div>
          ${header(shop, today, language)} ${bar(firstSectionOf(shelves), families.length > 0, language)}
          ${firstShelves(shelves, shop, today, language)}
        </div>
      </div>
      <div class="basket">
        <h2 class="heading">${say.yourBasket}</h2>
        <div><p>${basicText[language].loading}…</p></div>
      </div>
    </div>
    <div class="footer"></div>
    <div class="notice late">
      <p>${say.slowToLoad}</p>
      <a class="strong" href="/s/${shop.qrSlug}">${basicText[language].broken.action}</a>
    </div>
  </main>`;
}
