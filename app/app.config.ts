import { RING_SOUND } from '@butcher/core/contract/ring';
import { APP_VERSION } from '@butcher/core/contract/version';
import type { ExpoConfig } from 'expo/config';

// All are optional, since the browser app needs none. See docs/phones.md.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const appId = process.env.APP_ID;
const projectId = process.env.EXPO_PROJECT_ID;

if (serverUrl && !/^https?:\/\/[^/]+$/.test(serverUrl)) {
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL must be like https://boucher.example.fr, with no path or final slash',
  );
}

/** Phones tie links and passkeys only to an HTTPS domain, which a development server lacks. */
const domain = serverUrl?.startsWith('https:') ? new URL(serverUrl).hostname : undefined;

/** QR codes and the links in mails. iOS takes the same list from the server. */
const LINKED_PATHS = ['/s/', '/orders/', '/counter/', '/invitation'];

const OXBLOOD = '#7a1f23';

/** Only iOS 16 ever asks, but the plugin always declares both. */
const calendarTexts = (text: string): Record<string, string> => ({
  NSCalendarsUsageDescription: text,
  NSCalendarsFullAccessUsageDescription: text,
});

const PERMISSION_TEXTS = {
  fr: {
    ...calendarTexts('Le calendrier sert à y noter le retrait de votre commande.'),
    NSLocationWhenInUseUsageDescription: 'Votre position sert à afficher les boucheries les plus proches.',
    NSCameraUsageDescription:
      'L’appareil photo sert à lire les QR codes et les étiquettes de balance, et à prendre les photos que vous envoyez.',
    NSPhotoLibraryUsageDescription:
      'La photo que vous choisissez illustre un message, un produit ou votre boucherie.',
  },
  en: {
    ...calendarTexts('The calendar is used to note when to pick up your order.'),
    NSLocationWhenInUseUsageDescription: 'Your location is used to show the nearest butchers.',
    NSCameraUsageDescription:
      'The camera is used to read QR codes and scale labels, and to take the photos that you send.',
    NSPhotoLibraryUsageDescription: 'The photo that you choose goes with a message, a product or your shop.',
  },
};

const config: ExpoConfig = {
  name: 'Mon Boucher',
  slug: 'mon-boucher',
  version: APP_VERSION,
  scheme: 'monboucher',
  icon: './assets/icon.png',
  primaryColor: OXBLOOD,
  userInterfaceStyle: 'automatic',
  locales: { fr: { ios: PERMISSION_TEXTS.fr }, en: { ios: PERMISSION_TEXTS.en } },
  extra: projectId ? { eas: { projectId } } : undefined,
  web: { output: 'single' },
  // What screens share comes with those screens. By default, all of it would come before the first one.
  experiments: { chunking: { mode: 'granular' } },

  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: domain ? [`applinks:${domain}`, `webcredentials:${domain}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      CFBundleDevelopmentRegion: 'fr',
      ...PERMISSION_TEXTS.fr,
    },
  },

  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The stored orders and messages are one person's, and the server has them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: OXBLOOD,
    },
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: domain, pathPrefix })),
          },
        ]
      : undefined,
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, the photo picker opens no camera without it.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },

  // Each plugin asks for all that its module could use, unless told not to.
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: OXBLOOD, sounds: [`./assets/${RING_SOUND}`] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#faf4e8',
        dark: { image: './assets/splash.png', backgroundColor: '#1b1513' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
  ],
};

export default config;
