// Counts the gestures from an empty catalog to 200 products with their allergens stated.
import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { ALLERGENS } from '@butcher/core/rules/catalog';
import { expect } from '@playwright/test';
import { WHOLE_SHOP_ALLERGENS } from '../price-lists/fixtures/whole-shop-allergens.ts';
import { countedHand } from '../support/counted-hand.ts';
import { button, expectText } from '../support/gestures.ts';
import { FRENCH, TABLET, test } from '../support/journey.ts';
import { importWholeShop, newButcher } from '../support/whole-shop.ts';

const allergensOf = ({ family, name }) =>
  (WHOLE_SHOP_ALLERGENS[family][name] ?? WHOLE_SHOP_ALLERGENS[family]['*'])?.split(' ') ?? [];

/** Reads down every family. By selectors, since finding a role among thousands of ticks is slow. */
async function stateAllergens(page, hand, { families, products }, { unfolds }) {
  const lineOf = (name) => page.locator(`[role=group][aria-label="${name}"]:visible`);
  async function tick(line, allergens) {
    if (unfolds && allergens.length > 0) await hand.tap(line);
    for (const allergen of allergens)
      await hand.tap(line.locator('[role=checkbox]').nth(1 + ALLERGENS.indexOf(allergen)));
  }
  await hand.tapWhenReady(button(page, /200 à préciser/));
  for (const family of families) {
    const [all, shared] = [
      lineOf(allergenGridText.fr.wholeFamily(family)),
      allergensOf({ family, name: '*' }),
    ];
    await hand.read(all);
    await tick(all, shared);
    for (const { name } of products.filter((product) => product.family === family)) {
      // A namesake in the family above is stated by now.
      await hand.read(
        lineOf(name)
          .filter({ hasText: shared.length > 0 ? '' : 'Non précisés' })
          .first(),
      );
      if (shared.length === 0) await tick(lineOf(name), allergensOf({ family, name }));
    }
    await hand.read(lineOf(family));
    if (/^(Aucun|Rien)/.test(await lineOf(family).textContent()))
      await hand.tap(lineOf(family).locator('button'));
  }
  await hand.tapWhenReady(button(page, 'Enregistrer (200)'));
  await expectText(page, 'Allergènes enregistrés');
}

for (const [device, size] of Object.entries({ tablet: TABLET, phone: {} }))
  test(`on a ${device}, a whole shop is set up in a quarter of an hour`, async ({ open, world }) => {
    test.slow();
    const { butcher, catalog } = await newButcher(world);
    const page = await open(butcher, '/counter/catalog', { ...size, ...FRENCH });
    const hand = countedHand();
    await importWholeShop(page, hand);
    await stateAllergens(page, hand, await catalog(), { unfolds: device === 'phone' });
    const { products } = await catalog();
    expect(products.map(({ name, allergens }) => [name, allergens])).toEqual(
      products.map((each) => [each.name, allergensOf(each)]),
    );
    console.log(`On a ${device}: ${hand.minutes().toFixed(1)} minutes`, hand.counts);
    expect(hand.minutes()).toBeLessThan(15);
  });
