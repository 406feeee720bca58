import type { ServiceInfo } from '@butcher/core/contract/service';
import type { LogLevel } from 'fastify';

export interface Settings extends ServiceInfo {
  databaseUrl: string;
  /** The most connections that each of the three database roles opens. */
  poolSize: number;
  /** Signs sessions and keys the hashes of sign-in codes. Every server of a deployment has the same. */
  secret: string;
  /** The pages that may use the session cookie. */
  webOrigins: string[];
  /** Where passkeys may come from besides those pages: the signed Android app. */
  phoneOrigins: string[];
  /** The addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** An older app is told to update. */
  minAppVersion: string;
  photoDir: string;
  /** The exported browser app, or null where Expo's own server shows it. */
  webDir: string | null;
  logLevel: LogLevel;
}

/** The French mapping agency's plan, which needs no key. */
export const IGN_TILES: ServiceInfo['mapTiles'] = {
  url: 'https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2&STYLE=normal&FORMAT=image/png&TILEMATRIXSET=PM&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}',
  attribution: '© IGN',
};
