import type { Locator } from '@playwright/test';

/** An unhurried pace, in seconds. Nobody was timed. */
const PACE = { taps: 2, swipes: 2, rowsRead: 0.5, letters: 0.5 };

/** In the page: swipes by two thirds of the list until the element is in sight and nothing covers it. */
async function swipeTo(element: Element) {
  let list = element.parentElement;
  while (list && !/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
  for (let swipes = 0, frames = 0; frames < 600 && element.isConnected; frames++) {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    const frame = list?.getBoundingClientRect() ?? { top, bottom, height: 0 };
    const direction = Number(bottom > frame.bottom + 1) - Number(top < frame.top - 1);
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    if (direction === 0 && element.contains(document.elementFromPoint(x, y))) return { swipes, x, y };
    if (list) list.scrollTop += (direction * frame.height * 2) / 3;
    swipes += Math.abs(direction);
    await new Promise(requestAnimationFrame);
  }
  throw new Error(`${element.isConnected ? 'Out of reach' : 'Gone'}: ${element.textContent}`);
}

/** Works a screen as a person must, reaching only what is in sight, and counts what that takes. */
export function countedHand() {
  const counts = { taps: 0, swipes: 0, rowsRead: 0, letters: 0 };
  async function reach(target: Locator, gesture: 'taps' | 'rowsRead') {
    const { swipes, x, y } = await target.evaluate(swipeTo);
    counts.swipes += swipes;
    counts[gesture]++;
    return [x, y] as const;
  }
  const tap = async (target: Locator) => target.page().mouse.click(...(await reach(target, 'taps')));
  return {
    counts,
    tap,
    read: (target: Locator) => reach(target, 'rowsRead'),
    /** For what slides in, or is not yet enabled. */
    async tapWhenReady(target: Locator) {
      await target.click();
      counts.taps++;
    },
    async type(target: Locator, text: string) {
      await target.fill(text);
      counts.taps++;
      counts.letters += text.length;
    },
    minutes: () =>
      (Object.keys(PACE) as (keyof typeof PACE)[]).reduce((sum, each) => sum + PACE[each] * counts[each], 0) /
      60,
  };
}
