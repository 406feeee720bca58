import { isIP } from 'node:net';
import { isAbsolute } from 'node:path';
import * as v from 'valibot';

export const isLoopback = (url: string): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);

/** No message repeats the value, which may be a secret. */
const setting = (isValid: (value: string) => boolean, message: string): v.GenericSchema<string> =>
  v.pipe(v.string(), v.check(isValid, message));

const matching = (pattern: RegExp, message: string): v.GenericSchema<string> =>
  setting((value) => pattern.test(value), message);

const address = (isValid: (url: URL) => boolean, message: string): v.GenericSchema<string> =>
  setting((value) => URL.canParse(value) && isValid(new URL(value)), message);

const wholeNumber = (max: number): v.GenericSchema<string, number> =>
  v.pipe(
    setting((value) => /^[1-9]\d*$/.test(value) && Number(value) <= max, `must be a number from 1 to ${max}`),
    v.transform(Number),
  );

const listOf = (
  isValid: (item: string) => boolean,
  message: string,
): v.GenericSchema<string | undefined, string[]> =>
  v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
      v.everyItem(isValid, message),
    ),
    '',
  );

/** A range that takes in much of the internet would let anybody there name their own address. */
function isProxyRange(range: string): boolean {
  const [, ip = '', prefix] = /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(ip)];
  return bits !== undefined && (!prefix || (Number(prefix) >= 7 && Number(prefix) <= bits));
}

const WebPage = address(({ protocol }) => protocol === 'https:', 'must be an https:// address');
const Mailbox = v.pipe(v.string(), v.rfcEmail('must be a bare e-mail address'));

const Settings = v.object(
  {
    PUBLIC_URL: v.pipe(
      address(
        ({ href, origin }) => href === `${origin}/` && /^(https:|http:\/\/localhost(:|$))/.test(origin),
        'must be an https:// address with no path',
      ),
      v.transform((url) => new URL(url).origin),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(wholeNumber(65_535), '3000'),
    TRUSTED_PROXIES: listOf(isProxyRange, 'must list addresses, or ranges no wider than /7'),
    LOG_LEVEL: v.optional(
      v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
      'info',
    ),
    SECRET: setting(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'must be at least 32 random characters: try `openssl rand -base64 32`',
    ),

    // The driver would let `options` replace the one that puts each request under the row rules.
    DATABASE_URL: address(
      ({ protocol, searchParams }) => /^postgres(ql)?:$/.test(protocol) && !searchParams.has('options'),
      'must be a postgres:// address with no `options` parameter',
    ),
    DATABASE_POOL_SIZE: v.optional(wholeNumber(100), '10'),
    PHOTO_DIR: setting(isAbsolute, 'must be an absolute path'),

    SMTP_URL: address(
      ({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname !== '',
      'must be an smtp:// or smtps:// address',
    ),
    MAIL_FROM: Mailbox,

    STRIPE_SECRET_KEY: matching(
      /^[sr]k_(test|live)_\w{20,}$/,
      'must be a whole key, starting with sk_ or rk_',
    ),
    STRIPE_PUBLISHABLE_KEY: matching(/^pk_(test|live)_\w{20,}$/, 'must be a whole key, starting with pk_'),
    STRIPE_WEBHOOK_SECRET: matching(/^whsec_\S{20,}$/, 'must be a whole secret, starting with whsec_'),

    TERMS_URL: WebPage,
    PRIVACY_URL: WebPage,
    CONTACT_EMAIL: Mailbox,

    MAP_TILES_URL: v.optional(
      setting(
        (url) => URL.canParse(url) && ['{z}', '{x}', '{y}'].every((part) => url.includes(part)),
        'must be an address with {z}, {x} and {y} in it',
      ),
    ),
    MAP_ATTRIBUTION: v.optional(v.string()),

    MIN_APP_VERSION: v.optional(matching(/^\d+\.\d+\.\d+$/, 'must be a version like 1.2.0'), '1.0.0'),
    APP_ID: v.optional(
      matching(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be a name like fr.example.boucher'),
    ),
    APPLE_TEAM_ID: v.optional(matching(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits')),
    ANDROID_CERT_FINGERPRINTS: listOf(
      (fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(fingerprint),
      'must list SHA-256 fingerprints, each 32 pairs like 14:6D:E9',
    ),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
  },
  'is missing',
);

export type Environment = v.InferOutput<typeof Settings>;
type Given = Partial<Record<keyof Environment, string>>;

const stripeModeOf = (key = ''): string | undefined => /^.k_(test|live)_/.exec(key)?.[1];

function* disagreementsIn(given: Given): Generator<string> {
  if (given.PUBLIC_URL?.startsWith('https:') && !given.TRUSTED_PROXIES)
    yield 'TRUSTED_PROXIES is missing: without the HTTPS proxy’s address, all callers share one rate limit';
  const modes = [given.STRIPE_SECRET_KEY, given.STRIPE_PUBLISHABLE_KEY].map((key) => stripeModeOf(key));
  if (modes.includes('test') && modes.includes('live'))
    yield 'STRIPE_PUBLISHABLE_KEY and STRIPE_SECRET_KEY must both be test keys, or both live';
  if (given.MAP_TILES_URL && !given.MAP_ATTRIBUTION)
    yield 'MAP_ATTRIBUTION is missing: MAP_TILES_URL needs it';
  if ((given.APPLE_TEAM_ID ?? given.ANDROID_CERT_FINGERPRINTS) && !given.APP_ID)
    yield 'APP_ID is missing: APPLE_TEAM_ID and ANDROID_CERT_FINGERPRINTS need it';
}

/** Gives the settings, or all that is wrong with them. A blank one counts as not set. */
export function readEnvironment(env: NodeJS.ProcessEnv): Environment | { problems: string[] } {
  const given: Given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const parsed = v.safeParse(Settings, given);
  const problems = [
    ...(parsed.issues ?? []).map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`),
    ...disagreementsIn(given),
  ];
  return parsed.success && problems.length === 0 ? parsed.output : { problems };
}
