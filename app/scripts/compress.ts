import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // The best quality would add seconds to the build for the QR decoder, which few people fetch.
  const params = { [constants.BROTLI_PARAM_QUALITY]: file.endsWith('.wasm') ? 9 : 11 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Writes brotli and gzip copies beside the files that gain by it, so that the server compresses nothing. */
export async function compressAhead(folder: string): Promise<void> {
  const files = await Array.fromAsync(glob('**/*.{html,js,css,svg,ttf,wasm}', { cwd: folder }));
  await Promise.all(files.map((file) => compress(join(folder, file))));
}
