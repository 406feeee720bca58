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
