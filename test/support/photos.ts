import { readdir } from 'node:fs/promises';
import type { Call } from '@butcher/core/contract/client';
import type { PhotoTarget } from '@butcher/core/contract/photos';
import sharp from 'sharp';

/** A plain picture, to be given a format: `picture().jpeg().toBuffer()`. */
export const picture = (width = 400, height = 300, background = '#a8433c') =>
  sharp({ create: { width, height, channels: 3, background } });

/** 400×300 as stored, with a white left half, which is its top once upright. It says where it was taken. */
export const sidewaysJpeg = () =>
  picture(200, 300)
    .extend({ left: 200, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 50/1' } })
    .jpeg()
    .toBuffer();

export async function uploadPhoto(person: { call: Call }, target: PhotoTarget, file?: Buffer) {
  const base64 = (file ?? (await picture().jpeg().toBuffer())).toString('base64');
  return (await person.call('upload_photo', { target, base64 })).photoUrl;
}

export const fetchPhoto = (server: { url: string }, photoUrl: string, person?: { token: string }) =>
  fetch(server.url + photoUrl, { headers: person && { authorization: `Bearer ${person.token}` } });

/** The files on the server's disk for that photo: two while it is kept. */
export async function filesOf({ settings }: { settings: { photoDir: string } }, photoUrl: string) {
  const files = await readdir(settings.photoDir, { recursive: true });
  return files.filter((file) => file.includes(photoUrl.replace('/photos/', '')));
}
