import { hash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { joinParts, PARTS_TYPE } from '@butcher/core/contract/answer-parts';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { encodeParts } from './answer-parts.ts';

test('an answer whose first fingerprint reads as a zlib header is compressed all the same', async () => {
  const answers = Array.from({ length: 50_000 }, (_, n) => JSON.stringify([n]));
  const unlucky = answers.find((json) => hash('sha256', json, 'base64url').startsWith('80'));
  const http = Fastify();
  await http.register(compress, { threshold: 0 });
  http.get('/', (_, reply) => reply.type(PARTS_TYPE).send(encodeParts(Buffer.from(unlucky), 'none')));
  const { rawPayload } = await http.inject({ url: '/', headers: { 'accept-encoding': 'gzip' } });
  expect(joinParts([gunzipSync(rawPayload).toString()])).toEqual(JSON.parse(unlucky));
});
