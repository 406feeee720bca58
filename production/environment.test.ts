import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readEnvironment } from './environment.ts';

const EXAMPLE = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
const random = randomBytes(32).toString('hex');

const REQUIRED = {
  PUBLIC_URL: 'https://boucher.example.fr',
  SECRET: random,
  DATABASE_URL: 'postgres://butcher:password@localhost/butcher?sslmode=verify-full',
  PHOTO_DIR: '/var/lib/butcher/photos',
  SMTP_URL: 'smtps://user:password@mail.example.fr',
  MAIL_FROM: 'commandes@example.fr',
  STRIPE_SECRET_KEY: `sk_test_${random}`,
  STRIPE_PUBLISHABLE_KEY: `pk_test_${random}`,
  STRIPE_WEBHOOK_SECRET: `whsec_${random}`,
  TERMS_URL: 'https://example.fr/conditions',
  PRIVACY_URL: 'https://example.fr/confidentialite',
  CONTACT_EMAIL: 'contact@example.fr',
};

const read = (changes: object) =>
  readEnvironment({ ...EXAMPLE, ...REQUIRED, TRUSTED_PROXIES: '::1', ...changes });

test('the example file lists every required setting, and gives none a value', () => {
  expect(readEnvironment(EXAMPLE).problems).toEqual(
    Object.keys(REQUIRED).map((name) => `${name} is missing`),
  );
  expect(Object.keys(EXAMPLE)).toEqual(expect.arrayContaining(Object.keys(REQUIRED)));
});

test('stray spaces, capitals and a final slash do no harm', () => {
  expect(
    read({ PUBLIC_URL: ' https://Boucher.example.fr/ ', TRUSTED_PROXIES: '10.0.0.0/8, fc00::/7,' }),
  ).toMatchObject({
    PUBLIC_URL: 'https://boucher.example.fr',
    TRUSTED_PROXIES: ['10.0.0.0/8', 'fc00::/7'],
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each([
  ['PUBLIC_URL', 'http://boucher.example.fr'],
  ['PUBLIC_URL', 'http://localhost.example.fr'],
  ['PUBLIC_URL', 'https://example.fr/boucher'],
  ['PUBLIC_URL', 'boucher.example.fr'],
  ['SECRET', 'changeme'.repeat(8)],
  ['SECRET', 'abcdefghijklmnopqrstuvwxyz'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '\t'],
  ['DATABASE_URL', 'postgres://butcher:password@localhost/butcher?options=endpoint%3Done'],
  ['PORT', '3000abc'],
  ['PHOTO_DIR', './photos'],
  ['SMTP_URL', 'mail.example.fr:587'],
  ['MAIL_FROM', 'Boucher <commandes@example.fr>'],
  ['STRIPE_PUBLISHABLE_KEY', REQUIRED.STRIPE_SECRET_KEY],
  ['STRIPE_PUBLISHABLE_KEY', `pk_live_${random}`],
  ['MAP_TILES_URL', 'https://tiles.example.fr/{z}/{x}/{y}.png'],
  ['APPLE_TEAM_ID', 'ABCDE12345'],
])('a wrong %s is named, and its value is not repeated (%#)', (name, value) => {
  const { problems } = read({ [name]: value });
  expect(problems).toEqual([expect.stringContaining(name)]);
  expect(problems[0]).not.toContain(value);
});
