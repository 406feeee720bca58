// `npm test`. No suite keeps four cores busy by itself, so the build and Jest run beside the other two.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const failed: string[] = [];

/** A script in the background shows its output once it has ended, so that two never mix. */
async function run(script: string, place: 'foreground' | 'background'): Promise<boolean> {
  const child = spawn(`npm run ${script}`, {
    shell: true,
    stdio: place === 'foreground' ? 'inherit' : 'pipe',
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  const [exitCode] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  if (exitCode !== 0) failed.push(script);
  return exitCode === 0;
}

process.env.REUSE_BUILD = '1';
const build = run('build', 'background');
// Each further worker would compile the same libraries again.
const phones = build.then(() => run('test:phones -- --maxWorkers 1', 'background'));
await run('test:node', 'foreground');
if (await build) await run('test:journeys', 'foreground');
await phones;

for (const script of failed) console.error(`Failed: npm run ${script}`);
process.exitCode = failed.length > 0 ? 1 : 0;
