import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

export const WEB_DIR = join(ROOT, 'app/dist');

/** The journeys run against the very files that are deployed. */
export default function buildWebApp(): void {
  if (!process.env.REUSE_BUILD)
    execFileSync('npm', ['run', '--silent', 'build'], { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}
