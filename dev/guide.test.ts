import { globSync, readFileSync } from 'node:fs';
import { guideText } from '@butcher/core/locales/butcher/guide';
import { expect, test } from 'vitest';

const [french, english] = [guideText.fr, guideText.en].map(({ chapters }) => Object.values(chapters));

test('docs/butchers-guide.md is current (npm run generate:guide rewrites it)', async () => {
  const paragraphs = [
    `# ${guideText.en.title}`,
    'The app has this guide under **Shop**, in French and English. `npm run generate:guide` writes this page from `core/src/locales/butcher/guide.ts`.',
    ...english.flatMap(({ title, topics }) => [
      `## ${title}`,
      ...topics.map(({ name, text }) => `_${name}._ ${text}`),
    ]),
  ];
  await expect(`${paragraphs.join('\n\n')}\n`).toMatchFileSnapshot('../docs/butchers-guide.md');
});

test('both languages have the same topics, and name only what a screen says', () => {
  expect(french.map(({ topics }) => topics.length)).toEqual(english.map(({ topics }) => topics.length));
  const screensWords = globSync(`${import.meta.dirname}/../core/src/locales/**/!(guide|*.test).ts`)
    .map((file) => readFileSync(file, 'utf8'))
    .join()
    .toLowerCase();
  const named = [...JSON.stringify(guideText).matchAll(/\*\*(.+?)\*\*/g)].flatMap(([, path]) =>
    path.split(' › '),
  );
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((words) => !screensWords.includes(`'${words.toLowerCase()}'`))).toEqual([]);
});
