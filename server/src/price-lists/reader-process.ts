// Started by read-apart.ts: a file comes in, and its reading goes out as JSON.
import { buffer } from 'node:stream/consumers';
import { readPriceFile } from './read-file.ts';

process.stdout.write(JSON.stringify(await readPriceFile(await buffer(process.stdin))));
