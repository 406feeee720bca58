import type { BrowserContext, Page } from '@playwright/test';

/** What is used of the page's window, which Node's types know nothing of. */
declare const window: {
  history: { go: (steps: number) => void };
  navigation: EventTarget & { traverseTo: (...args: unknown[]) => { finished: Promise<unknown> } };
  scheduler: { postTask: (task: () => void, options: { priority: 'background' }) => Promise<void> };
  requestAnimationFrame: (draw: (time: number) => void) => void;
  lastStep?: Promise<unknown>;
};

function followHistorySteps(): void {
  const { history, navigation } = window;
  const go = history.go.bind(history);
  history.go = (steps) => {
    window.lastStep = new Promise((arrive) => navigation.addEventListener('currententrychange', arrive));
    go(steps);
  };
  const traverseTo = navigation.traverseTo.bind(navigation);
  navigation.traverseTo = (...args) => {
    const step = traverseTo(...args);
    window.lastStep = Promise.allSettled([step.finished]);
    return step;
  };
}

/** Waits until the page has no task left to run, and no step through its history under way. */
export const comeToRest = (page: Page): Promise<void> =>
  page
    .evaluate(async () => {
      for (let step: unknown = null; step !== window.lastStep;) {
        await (step = window.lastStep);
        await window.scheduler.postTask(() => undefined, { priority: 'background' });
      }
    })
    // It has reloaded itself meanwhile.
    .catch(() => undefined);

/** The history follows a screen or a sheet a moment late, as the layout does a new size. Only a test can come between. */
export async function keepHumanPace(context: BrowserContext): Promise<void> {
  await context.addInitScript(followHistorySteps);
  context.on('page', (page) => {
    for (const way of ['goto', 'reload', 'goBack'] as const) {
      const leave = page[way].bind(page) as (...args: unknown[]) => ReturnType<Page[typeof way]>;
      page[way] = (...args: unknown[]) => comeToRest(page).then(() => leave(...args));
    }
    const resize = page.setViewportSize.bind(page);
    page.setViewportSize = async (size) => {
      await resize(size);
      await page.evaluate(() => new Promise(window.requestAnimationFrame));
      await comeToRest(page);
    };
  });
}
