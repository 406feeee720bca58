import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@butcher/server/platform/time/durations';
import { parisDate } from '@butcher/server/platform/time/paris';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { violationsOn } from './accessibility.ts';
import { WEB_DIR } from './build-web-app.ts';
import { signUp, type Person } from './people.ts';
import { comeToRest, keepHumanPace } from './rest.ts';
import { openShop, type TestShop } from './shops.ts';
import { startWorld, type World } from './world.ts';

export const FRENCH = { locale: 'fr-FR' };
export const TABLET = { viewport: { width: 1180, height: 820 } };

/** Chromium's own lines about a request that was refused or cut off, which journeys cause on purpose. */
const NETWORK_REPORT =
  /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))|^WebSocket connection to/;

/** Opens `path` in a browser of its own, as that person or as a visitor. */
type Open = (
  person: Pick<Person, 'token' | 'call'> | null,
  path: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export async function signedInState(world: World, { token, call }: Pick<Person, 'token' | 'call'>) {
  const session = {
    state: { account: await call('get_account', {}), expiresAt: Number.MAX_SAFE_INTEGER },
    version: 0,
  };
  return {
    cookies: [
      {
        name: 'session',
        value: token,
        domain: 'localhost',
        path: '/',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Lax' as const,
      },
    ],
    origins: [
      { origin: world.url, localStorage: [{ name: 'personal:session', value: JSON.stringify(session) }] },
    ],
  };
}

/** The server's clock is the test's, but a browser keeps the real one, and reads everything again at its midnight. */
async function letMidnightPass(): Promise<void> {
  const dayIn = (ms: number) => parisDate(new Date(Date.now() + ms));
  while (dayIn(-10 * SECOND) !== dayIn(45 * SECOND)) await sleep(SECOND);
}

interface Fixtures {
  clearOfMidnight: void;
  world: World;
  shop: TestShop;
  customer: Person;
  open: Open;
}

/** Each journey has its own database and server, and fails on any error in a page's console. */
export const test = base.extend<Fixtures>({
  clearOfMidnight: [({}, provide) => letMidnightPass().then(provide), { auto: true, timeout: 2 * MINUTE }],
  world: async ({}, provide) => {
    const world = await startWorld({ webDir: WEB_DIR });
    world.server.startJobs();
    await provide(world);
    await world.stop();
  },
  shop: async ({ world }, provide) => provide(await openShop(world)),
  customer: async ({ world }, provide) => provide(await signUp(world)),
  open: async ({ browser, world }, provide) => {
    const errors: string[] = [];
    await provide(async (person, path, options) => {
      const storageState = person ? await signedInState(world, person) : undefined;
      const context = await browser.newContext({ baseURL: world.url, storageState, ...options });
      await keepHumanPace(context);
      context.on('weberror', (error) => errors.push(String(error.error().stack)));
      context.on('console', (message) => {
        const isMissingFile = message.text().includes('404') && !/\/(api|s)\//.test(message.location().url);
        if (message.type() === 'error' && (isMissingFile || !NETWORK_REPORT.test(message.text())))
          errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      // A shop's page comes drawn by the server, until the app takes over.
      await expect(page.locator('#first-page')).toHaveCount(0);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Checks the page against WCAG 2.2 AA. With SCREENSHOTS set to a folder, also saves it there as `name`. */
export async function inspect(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await comeToRest(page);
  // Half-way through fading, a toast has too little contrast.
  await page.addStyleTag({ content: '* { transition: none !important; animation: none !important }' });
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  expect.soft(await violationsOn(page), name).toEqual([]);
}
