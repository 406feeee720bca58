import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP = new URL('../app/', import.meta.url);

/** Runs Expo's command line in the app's folder, with nothing fetched, reported or opened. */
export const runExpo = (args: string[], env: Record<string, string> = {}): ChildProcess =>
  spawn(process.execPath, [createRequire(APP).resolve('expo/bin/cli'), ...args], {
    cwd: fileURLToPath(APP),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
  });
