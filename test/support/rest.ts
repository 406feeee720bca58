import type { BrowserContext, Page } from '@playwright/test';

function followHistorySteps() {
  const go = history.go.bind(history);
  history.go = (steps) => {
    window.lastStep = new Promise((arrive) => navigation.addEventListener('currententrychange', arrive));
    go(steps);
  };
}

/** Waits until the page has no task left to run, and no step through its history under way. */
export const comeToRest = (page: Page): Promise<void> =>
  page
    .evaluate(async () => {
      for (let step = null; step !== window.lastStep;) {
        await (step = window.lastStep);
        await scheduler.postTask(() => undefined, { priority: 'background' });
      }
    })
    // It has reloaded itself meanwhile.
    .catch(() => undefined);

/** The history follows a screen or a sheet a moment late, as the layout does a new size. Only a test can come between. */
export async function keepHumanPace(context: BrowserContext): Promise<void> {
  await context.addInitScript(followHistorySteps);
  context.on('page', (page) => {
    for (const way of ['goto', 'reload', 'goBack'] as const) {
      const leave = page[way].bind(page);
      page[way] = (...args) => comeToRest(page).then(() => leave(...args));
    }
    const resize = page.setViewportSize.bind(page);
    page.setViewportSize = async (size) => {
      await resize(size);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await comeToRest(page);
    };
  });
}
