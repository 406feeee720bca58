import { globSync } from 'node:fs';
import { expect, test } from 'vitest';

/** Of a function, the fixed parts of its templates. */
function wordsIn(text) {
  if (typeof text === 'object') return Object.values(text).flatMap(wordsIn);
  if (typeof text !== 'function') return [String(text)];
  const withoutValues = (source) => source.replace(/\$\{[^{}]*\}/g, '_');
  return withoutValues(withoutValues(String(text))).match(/`[^`]*`/g) ?? [];
}

test('French never lets a line start with its punctuation', async () => {
  const files = globSync('**/!(*.test).ts', { cwd: import.meta.dirname });
  const modules = await Promise.all(files.map((file) => import(`${import.meta.dirname}/${file}`)));
  const french = modules.flatMap((module) => Object.values(module).flatMap((text) => wordsIn(text.fr ?? {})));
  expect(french.length).toBeGreaterThan(500);
  expect(french.filter((words) => / [:;?!»%]|« |\w'\w/.test(words))).toEqual([]);
});
