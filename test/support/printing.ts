import type { Page } from '@playwright/test';
import { tap } from './gestures.ts';

const A4 = { width: 794, height: 1123 };

/** Taps a button that prints, and opens what reached the print dialog as a page of its own. */
export async function tapToPrint(page: Page, name: string | RegExp) {
  const job = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<string>();
    const standInForDialog = ({ target }: Event) => {
      if (target instanceof HTMLIFrameElement && target.srcdoc) {
        const printed = target.contentDocument!.documentElement;
        target.contentWindow!.print = () => resolve(`<!doctype html>${printed.outerHTML}`);
      }
    };
    document.addEventListener('load', standInForDialog, { capture: true });
    return { promise };
  });
  await tap(page, name);
  const markup = await job.evaluate(({ promise }) => promise);

  // In a window of its own: a second tab would put the app in the background, where it crawls.
  const paper = await page.context().browser()!.newPage({ viewport: A4 });
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(markup);
  return paper;
}
