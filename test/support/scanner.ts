import type { Page } from '@playwright/test';
import { comeToRest } from './rest.ts';

/** Types as a handheld scanner does. Each key carries its own time, as from hardware, however busy the page is. */
export async function scanWithKeys(page: Page, text: string, last: 'Enter' | 'Tab' = 'Enter') {
  const keyboard = await page.context().newCDPSession(page);
  // A hand takes a moment to reach for the scanner.
  const start = Date.now() / 1000 + 1;
  const keys = [
    ...Array.from(text, (key) => ({ key, text: key })),
    last === 'Tab'
      ? { key: last, windowsVirtualKeyCode: 9 }
      : { key: last, windowsVirtualKeyCode: 13, text: '\r' },
  ];
  for (const [index, key] of keys.entries()) {
    const timestamp = start + index / 100;
    await keyboard.send('Input.dispatchKeyEvent', { type: 'keyDown', ...key, timestamp });
    await keyboard.send('Input.dispatchKeyEvent', { type: 'keyUp', key: key.key, timestamp });
  }
  await keyboard.detach();
}

/** Twelve digits, spaced for reading, with their check digit added. */
export function ean13(spaced: string) {
  const digits = spaced.replaceAll(' ', '');
  const sum = Array.from(digits, Number).reduce(
    (total, digit, index) => total + digit * (index % 2 ? 3 : 1),
    0,
  );
  return digits + String((10 - (sum % 10)) % 10);
}

/** Waits until the order's screen that `go` leads to can read a label. */
export const goToWeighing = (page: Page, go: () => Promise<unknown>) =>
  Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith('/get_scale')),
    go(),
  ]).then(() => comeToRest(page));
