import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mon Boucher',
  slug: 'mon-boucher',
  scheme: 'monboucher',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
