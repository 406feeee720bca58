import { expect, test } from 'vitest';
import { openApi } from './openapi.ts';

test('docs/openapi.json is current (npm run generate:openapi rewrites it)', async () => {
  const text = `${JSON.stringify(openApi, null, 1)}\n`;
  const referred = new Set(text.matchAll(/"\$ref": ".*\/(.*)"/g).map(([, name]) => name));
  expect(referred).toEqual(new Set(Object.keys(openApi.components.schemas)));
  await expect(text).toMatchFileSnapshot('../docs/openapi.json');
});
