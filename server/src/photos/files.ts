import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SIZES, type Renditions, type Size } from './renditions.ts';

/** Apart, so that a public photo is served without asking the database and a chat photo never is. */
const FOLDERS = ['public', 'chat'] as const;

interface Place {
  photoDir: string;
  folder: (typeof FOLDERS)[number];
  id: string;
}

const pathOf = ({ photoDir, folder, id }: Place, size: Size): string =>
  join(photoDir, folder, `${id}.${size}.webp`);

export async function writePhoto(place: Place, renditions: Renditions): Promise<void> {
  await mkdir(join(place.photoDir, place.folder), { recursive: true });
  await Promise.all(SIZES.map((size) => writeFile(pathOf(place, size), renditions[size], { flush: true })));
}

/** Null where there is no such file. */
export const readPhoto = (place: Place, size: Size): Promise<Buffer | null> =>
  readFile(pathOf(place, size)).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  });

export async function removePhoto(photoDir: string, id: string): Promise<void> {
  const paths = FOLDERS.flatMap((folder) => SIZES.map((size) => pathOf({ photoDir, folder, id }, size)));
  await Promise.all(paths.map((path) => rm(path, { force: true })));
}
