import type { OutputOf } from '@butcher/core/contract/operations';
import type { Shop } from '@butcher/core/contract/shops';
import { FIRST_PAGE_DATA_ID, FIRST_PAGE_SCRIPT } from '@butcher/core/first-page/handover';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { formats } from '@butcher/core/locales/formats';
import { APP_NAME, type Language } from '@butcher/core/locales/text';
import { html, type Html } from '@butcher/core/rules/html';
import { sum } from '@butcher/core/rules/money';
import { shopBody } from './shop-body.ts';
import { SHOP_STYLES } from './shop-styles.ts';

const SCRIPT_NAMED = new RegExp(`name="${FIRST_PAGE_SCRIPT}" content="([^"]+)"`);
const STREET_POSTCODE_TOWN = /^(.+?),?\s+(\d{5})\s+(.+)$/;
/** In characters. More would hold up the first tap, for words that no row shows. */
const MOST_DESCRIBED = 100_000;

export const shopUrl = (publicUrl: string, qrSlug: string): string =>
  `${publicUrl}/s/${encodeURIComponent(qrSlug)}`;

/** Data, which no browser runs. With no "<" left in it, nothing that a shop typed can close the element. */
const dataBlock = (attributes: string, json: string): Html => ({
  markup: `<script ${attributes}>${json.replaceAll('<', '\\u003c')}</script>`,
});

function structuredData(shop: Shop, url: string, image: string): object {
  const [, streetAddress = shop.addressText, postalCode, addressLocality] =
    STREET_POSTCODE_TOWN.exec(shop.addressText) ?? [];
  return {
    '@context': 'https://schema.org',
    '@type': 'Store',
    name: shop.name,
    url,
    image,
    telephone: shop.phone ?? undefined,
    address: { '@type': 'PostalAddress', streetAddress, postalCode, addressLocality, addressCountry: 'FR' },
    geo:
      shop.lat === null ? undefined : { '@type': 'GeoCoordinates', latitude: shop.lat, longitude: shop.lng },
    openingHoursSpecification: shop.hours.map(({ weekday, start, end }) => ({
      '@type': 'OpeningHoursSpecification',
      dayOfWeek: formats.en.weekday(weekday),
      opens: start,
      closes: end,
    })),
  };
}

/** What search engines and shared links show. */
function shopHead(shop: Shop, publicUrl: string, language: Language): Html {
  const url = shopUrl(publicUrl, shop.qrSlug);
  const image = publicUrl + (shop.photoUrl ?? '/icon-512.png');
  const description = storefrontText[language].pageDescription(shop.name, shop.addressText);
  return html`<title>${shop.name} · ${APP_NAME}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${APP_NAME}" />
    <meta property="og:title" content="${shop.name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${image}" />
    <meta name="twitter:card" content="${shop.photoUrl === null ? 'summary' : 'summary_large_image'}" />
    ${dataBlock('type="application/ld+json"', JSON.stringify(structuredData(shop, url, image)))}`;
}

function shopData(answer: OutputOf<'get_shop'>, json: string): Html {
  const attributes = `type="application/json" id="${FIRST_PAGE_DATA_ID}"`;
  if (sum(answer.products.map(({ description }) => description?.length ?? 0)) <= MOST_DESCRIBED)
    return dataBlock(attributes, json);
  const products = answer.products.map((product) => ({ ...product, description: null }));
  return dataBlock(`${attributes} data-brief`, JSON.stringify({ ...answer, products }));
}

/** The app's page with a shop drawn into it, followed by `json`, which is the answer of `get_shop`. */
export function shopDocument(appPage: string, json: string, publicUrl: string, language: Language): string {
  const answer = JSON.parse(json) as OutputOf<'get_shop'>;
  const script = SCRIPT_NAMED.exec(appPage)?.[1];
  const head = html`${shopHead(answer.shop, publicUrl, language)}
  ${script && html`<link rel="preload" as="script" href="${script}" />`}`;
  const body = html`${shopBody(answer, language)} ${shopData(answer, json)}
  ${script && html`<script src="${script}"></script>`}`;
  // Functions, because a "$" in a replacement string has a meaning.
  return appPage
    .replace(/<html lang="\w+"/, `<html lang="${language}"`)
    .replace(/<title>.*<\/title>/, () => `${head.markup}<style>${SHOP_STYLES}</style>`)
    .replace('<div id="root">', (root) => body.markup + root);
}
