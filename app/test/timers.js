// A phone ends the app's timers with the app. Jest would let them run on, and hold each file's modules in memory.
import { afterAll } from '@jest/globals';

const timers = [];

for (const name of ['setTimeout', 'setInterval']) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply(start, _, parameters) {
      timers.push(start(...parameters));
      return timers.at(-1);
    },
  });
}

afterAll(() => timers.forEach(clearTimeout));
