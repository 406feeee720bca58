import { globSync } from 'node:fs';
import { expect, test } from 'vitest';

const wordsIn = (text) =>
  typeof text === 'object' ? Object.values(text).flatMap(wordsIn) : [typeof text === 'string' ? text : ''];

test('French never lets a line start with its punctuation', async () => {
  const files = globSync('**/!(*.test).ts', { cwd: import.meta.dirname });
  const modules = await Promise.all(files.map((file) => import(`${import.meta.dirname}/${file}`)));
  const french = modules.flatMap((module) => Object.values(module).flatMap((text) => wordsIn(text.fr ?? {})));
  expect(french.length).toBeGreaterThan(500);
  expect(french.filter((words) => / [:;?!»%]|« |\w'\w/.test(words))).toEqual([]);
});
