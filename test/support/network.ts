import type { Page, Route } from '@playwright/test';

async function dropAnswer(route: Route): Promise<void> {
  // The journey may end while a repeated call is on its way.
  if (await route.fetch().catch(() => null)) await route.abort();
}

/** The page's next call of `operation` has its effect, but its answer never comes back. */
export const loseReply = (page: Page, operation: string) =>
  page.route(`**/api/${operation}`, dropAnswer, { times: 1 });

export const loseEveryReply = (page: Page, operation: string) =>
  page.route(`**/api/${operation}`, dropAnswer);

/**
 * From the page's next call of `operation`, no call arrives until the function returned is called.
 * One failed call is not enough to see "No connection": the app's next probe would take it back.
 */
export async function cutLineAt(page: Page, operation: string): Promise<() => Promise<void>> {
  let isCut = false;
  const carry = (route: Route): Promise<void> => {
    isCut ||= route.request().url().endsWith(`/${operation}`);
    return isCut ? route.abort() : route.fallback();
  };
  await page.route('**/api/*', carry);
  return () => page.unroute('**/api/*', carry);
}
