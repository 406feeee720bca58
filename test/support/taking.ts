import type { Page } from '@playwright/test';
import { choose, sheet, tap } from './gestures.ts';
import { atCounter } from './ordering.ts';
import type { TestShop } from './shops.ts';
import type { World } from './world.ts';

export const contactSearch = (page: Page) => page.getByRole('searchbox', { name: 'Name or phone' });
export const productSearch = (page: Page) =>
  page.getByRole('searchbox', { name: 'Product, code or free text' });

export async function ordersOf(world: World, shop: TestShop) {
  const rows = await world.sql('select id from orders where shop_id = $1 order by number', [shop.id]);
  return Promise.all((rows as { id: string }[]).map((row) => atCounter(shop, row)));
}

export async function addLine(page: Page, sought: string) {
  await productSearch(page).fill(sought);
  await tap(page, new RegExp(`^${sought}`));
  await tap(sheet(page), 'Add the line');
}

/** On New order: one line, for the morning of the tests' first Saturday. */
export async function fillIn(page: Page, name: string, product: string) {
  await contactSearch(page).fill(name);
  await addLine(page, product);
  await choose(page, 'Sat 16');
  await choose(page, 'Morning');
}
