import { join } from 'node:path';
import { IGN_TILES, type Settings } from '@butcher/server/platform/settings';
import type { Environment } from './environment.ts';
import { androidOriginOf } from './phone-links.ts';

export const WEB_DIR = join(import.meta.dirname, '../app/dist');

export const serverSettingsOf = (env: Environment): Settings => ({
  publicUrl: env.PUBLIC_URL,
  webOrigins: [env.PUBLIC_URL],
  // An iPhone's passkeys name the web origin.
  phoneOrigins: env.ANDROID_CERT_FINGERPRINTS.map(androidOriginOf),
  trustedProxies: env.TRUSTED_PROXIES,
  secret: env.SECRET,
  databaseUrl: env.DATABASE_URL,
  poolSize: env.DATABASE_POOL_SIZE,
  minAppVersion: env.MIN_APP_VERSION,
  photoDir: env.PHOTO_DIR,
  webDir: WEB_DIR,
  logLevel: env.LOG_LEVEL,
  mapTiles: {
    url: env.MAP_TILES_URL ?? IGN_TILES.url,
    attribution: env.MAP_ATTRIBUTION ?? IGN_TILES.attribution,
  },
  operator: { termsUrl: env.TERMS_URL, privacyUrl: env.PRIVACY_URL, contactEmail: env.CONTACT_EMAIL },
});
