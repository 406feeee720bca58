import type { FastifyInstance } from 'fastify';
import type { Environment } from './environment.ts';

/** QR codes and the links in mails. Android takes the same list from the app's configuration. */
const APP_PATHS = ['/s/*', '/orders/*', '/counter/*', '/invitation'];

/** The origin that passkeys name in an Android app signed with this certificate. */
export const androidOriginOf = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Tells iOS and Android which app may open this domain's links and use its passkeys. */
export function servePhoneLinks(http: FastifyInstance, env: Environment): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = env;
  if (APP_ID && APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APP_ID}`];
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: apps, components: APP_PATHS.map((path) => ({ '/': path })) }] },
      webcredentials: { apps },
    }));
  }
  if (APP_ID && ANDROID_CERT_FINGERPRINTS.length > 0) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map((each) => each.toUpperCase()),
        },
      },
    ]);
  }
}
