// Exports the browser app into app/dist.
import { execSync } from 'node:child_process';
import { join } from 'node:path';

execSync('expo export --platform web', {
  cwd: join(import.meta.dirname, '..'),
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
