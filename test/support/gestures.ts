import { TEST_CARDS, type CardBehaviour } from '@butcher/dev/stand-ins/test-cards';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { codeMailedTo } from './people.ts';
import type { World } from './world.ts';

type Scope = Page | Locator;
type Name = string | RegExp;

export const PAY = 'Order with obligation to pay';

export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: Name) => scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: Name) => scope.getByRole('heading', { name, exact: true });
export const checkbox = (scope: Scope, name: Name) => scope.getByRole('checkbox', { name, exact: true });
export const radio = (scope: Scope, name: Name) => scope.getByRole('radio', { name });
export const row = (scope: Scope, name: Name) => scope.getByRole('group', { name, exact: true });
export const main = (page: Page) => page.getByRole('main');
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const tap = (scope: Scope, name: Name) => button(scope, name).click();
export const choose = (scope: Scope, name: Name) => radio(scope, name).click();
export const openTab = (page: Page, name: Name) => page.getByRole('tab', { name }).click();

/** Screens further down the stack stay in the page, hidden, so this looks only at what shows. */
export const text = (scope: Scope, words: Name) => scope.getByText(words).filter({ visible: true });
export const expectText = (scope: Scope, words: Name) => expect(text(scope, words).first()).toBeVisible();

/** Taps a button that asks first, and says yes. */
export async function tapAndConfirm(page: Page, name: Name, confirm = name) {
  await tap(page, name);
  await tap(sheet(page), confirm);
}

/** Taps a button that asks for a file, and gives it one. */
export async function tapToGiveFile(page: Page, name: Name, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(file);
}

/** Taps a button on a screen that has not heard of `change`, which the server knows by the time it is asked. */
export async function tapUnawareOf(page: Page, name: Name, change: () => unknown) {
  await expect(button(page, name)).toBeEnabled();
  const changed = Promise.withResolvers<void>();
  await page.route('**/api/*', (route) => changed.promise.then(() => route.fallback()));
  await tap(page, name);
  await change();
  changed.resolve();
}

/** Presses Tab until the focus is there. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  await expect(target).toBeEnabled();
  for (let tabs = 0; !(await target.evaluate((element) => element.matches(':focus'))); tabs++) {
    expect(tabs).toBeLessThan(40);
    await target.page().keyboard.press('Tab');
  }
}

export async function payWith(page: Page, card: CardBehaviour, { save = false } = {}) {
  const cardPage = page.frameLocator('iframe');
  await cardPage.getByRole('checkbox').setChecked(save);
  await cardPage.getByRole('textbox').fill(TEST_CARDS[card]);
  await cardPage.getByRole('textbox').press('Enter');
}

/** Goes through the sign-in screen that is showing. Give `name` for an address that has no account yet. */
export async function signInByCode(
  page: Page,
  world: World,
  email: string,
  newcomer?: { name: string; isButcher?: boolean },
) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send me a code');
  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(codeMailedTo(world, email));
  await expect(field(page, '6-digit code')).toBeHidden();
  if (!newcomer) return;
  await field(page, 'Your name').fill(newcomer.name);
  if (newcomer.isButcher) await page.getByRole('radio', { name: 'Register my shop' }).click();
  await tap(page, 'Create my account');
}

/** On a shop's page: 500 g of the beef at €30/kg. */
export async function addBeef(page: Page) {
  await tap(page, 'Add Bavette');
  for (let grams = 50; grams < 500; grams += 50) await tap(page, 'More: Bavette');
}

/** From a shop's page with a basket. */
export async function goToCheckout(page: Page, time = '09:00') {
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await choose(page, time);
}

/** Two taps on one spot, whatever has come under it. Like a finger, the second does not wait for a busy page. */
export const doubleTap = (scope: Scope, name: Name) => button(scope, name).dblclick();
