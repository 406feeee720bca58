import { randomBytes } from 'node:crypto';
import { IGN_TILES, type Settings } from '@butcher/server/platform/settings';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

/** Settings for a server on this machine: in development, in tests and in benchmarks. */
export const localSettings = (
  given: Pick<Settings, 'databaseUrl' | 'publicUrl' | 'photoDir'> & Partial<Settings>,
): Settings => ({
  poolSize: 5,
  secret: randomSecret(),
  webOrigins: [given.publicUrl],
  phoneOrigins: [],
  trustedProxies: [],
  minAppVersion: '1.0.0',
  webDir: null,
  mapTiles: IGN_TILES,
  operator: null,
  logLevel: 'warn',
  ...given,
});
