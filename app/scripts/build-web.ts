// Builds the browser app into app/dist.
import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { compressAhead } from './compress.ts';
import { prepareFirstPage } from './first-page.ts';
import { addServiceWorker } from './service-worker.ts';

const APP = join(import.meta.dirname, '..');
const DIST = join(APP, 'dist');

execSync('expo export --platform web', {
  cwd: APP,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await prepareFirstPage(DIST);
await addServiceWorker(DIST);
await compressAhead(DIST);
