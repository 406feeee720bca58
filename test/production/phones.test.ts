import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '../../app/');

async function introspect(settings: object) {
  const command = [createRequire(APP).resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return JSON.parse((await promisify(execFile)(process.execPath, command, { cwd: APP, env })).stdout);
}

const attributesOf = (elements) => elements.map(({ $ }) => $);

let config, ios, manifest;
beforeAll(async () => {
  config = await introspect({
    EXPO_PUBLIC_SERVER_URL: 'https://boucher.example.fr',
    APP_ID: 'fr.example.boucher',
    ANDROID_MAPS_KEY: 'map-key',
    EXPO_PROJECT_ID: 'push-project',
  });
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('iOS ties links and passkeys to the server’s domain, on phones and tablets', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:boucher.example.fr',
    'webcredentials:boucher.example.fr',
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('monboucher');
  expect(config.ios).toMatchObject({ bundleIdentifier: 'fr.example.boucher', supportsTablet: true });
});

test('iOS lets a new order through a Focus', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('iOS asks for four things, in both languages, and does nothing in the background', () => {
  const asked = [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.includes('UsageDescription'))
      .sort(),
  ).toEqual(asked);
  expect(ios.infoPlist).toMatchObject(config.locales.fr.ios);
  for (const language of ['fr', 'en'])
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(asked);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBeUndefined();
});

test('Android verifies its links, and has the keys to maps and pushes', () => {
  const [application] = manifest.application;
  const verified = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  expect(attributesOf(verified.data).map((link) => Object.values(link).join(' '))).toEqual([
    'https boucher.example.fr /s/',
    'https boucher.example.fr /orders/',
    'https boucher.example.fr /counter/',
    'https boucher.example.fr /invitation',
  ]);
  expect(attributesOf(application['meta-data'])).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': 'map-key',
  });
  expect(config.extra.eas.projectId).toBe('push-project');
});

test('Android gets no microphone, overlay, background location or reading of files', () => {
  const kept = attributesOf(manifest['uses-permission']).filter((each) => each['tools:node'] !== 'remove');
  expect(kept.map((each) => each['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('every picture named exists and is square, and the icon is opaque', async () => {
  const pictures = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));
  expect(pictures.size).toBe(4);
  for (const picture of pictures) {
    const { width, height, hasAlpha } = await sharp(join(APP, picture)).metadata();
    expect({ width, hasAlpha }).toEqual({ width: height, hasAlpha: picture !== config.icon });
  }
});

test('no setting is needed, but a server’s address with a path is refused', async () => {
  expect((await introspect({})).ios.associatedDomains).toBeUndefined();
  await expect(introspect({ EXPO_PUBLIC_SERVER_URL: 'https://example.fr/' })).rejects.toThrow('final slash');
});
