import type { Page } from '@playwright/test';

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

/** Loads an order's screen, and waits until it can read a label. */
export async function goToWeighing(page: Page, order: { id: string }) {
  const reads = ['get_scale', 'list_scanned_weights'].map((name) => page.waitForResponse(`/api/${name}`));
  await page.goto(`/counter/orders/${order.id}`);
  for (const response of await Promise.all(reads)) await response.finished();
}
