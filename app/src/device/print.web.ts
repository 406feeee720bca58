import type { Html } from '@butcher/core/rules/html';

/** Phones' browsers say that printing is over while their dialog still reads the frame. */
const KEPT_MS = 5 * 60_000;

/** Prints from an unseen frame. The content security policy allows it because `srcdoc` fetches nothing. */
export async function printHtml({ markup }: Html): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: markup, inert: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  setTimeout(() => frame.remove(), KEPT_MS);
}
