import { APP_VERSION } from '@butcher/core/contract/version';
import { Platform } from 'react-native';
import { call } from './call';

const POSITION_IN_CODE = /[\w.-]{1,80}\.(?:js|hbc|bundle|jsbundle):\d+:\d+/g;

const reported = new Set<string>();

/** Tells the server where the app failed, once for each fault. An error's message may quote anything, so it stays here. */
export async function reportCrash(part: string, error: unknown): Promise<void> {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(POSITION_IN_CODE)?.slice(0, 10) ?? [];
  const crash = { part, kind: /^\w{1,40}$/.test(name) ? name : 'Error', frames };
  const key = JSON.stringify(crash);
  if (reported.has(key)) return;
  reported.add(key);
  await call('report_crash', { ...crash, platform: Platform.OS, version: APP_VERSION }).catch(() =>
    reported.delete(key),
  );
}
