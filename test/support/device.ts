import type { Page } from '@playwright/test';

export const enlargeText = (page: Page) => page.addStyleTag({ content: 'html { font-size: 200% }' });

/** All that the app keeps in this browser, as one text. */
export const storedOn = (page: Page): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));

/** From now on the browser makes and uses passkeys without asking. */
export async function plugInPasskeys(page: Page): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const abilities = { hasResidentKey: true, hasUserVerification: true, isUserVerified: true };
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', ...abilities },
  });
}

/** As on a busy device, React draws only what a gesture itself changes, until the function returned is called. */
export async function keepBusy(page: Page): Promise<() => Promise<void>> {
  const catchUp = await page.evaluateHandle(() => {
    const { postMessage } = MessagePort.prototype;
    const waiting: MessagePort[] = [];
    MessagePort.prototype.postMessage = function () {
      waiting.push(this);
    };
    return () => {
      MessagePort.prototype.postMessage = postMessage;
      for (const port of waiting) port.postMessage(null);
    };
  });
  return () => catchUp.evaluate((run) => run());
}

/** The next page in this tab hears nothing of what other tabs store, until the function returned is called. */
export async function keepUnaware(tab: Page): Promise<() => Promise<unknown>> {
  const script = await tab.addInitScript(() => {
    const missed: StorageEvent[] = [];
    const hold = (event: StorageEvent) => {
      event.stopImmediatePropagation();
      missed.push(event);
    };
    addEventListener('storage', hold);
    addEventListener('catch-up', () => {
      removeEventListener('storage', hold);
      for (const event of missed) setTimeout(() => dispatchEvent(new StorageEvent('storage', event)));
    });
  });
  return () => script.dispose().then(() => tab.evaluate(() => dispatchEvent(new Event('catch-up'))));
}
