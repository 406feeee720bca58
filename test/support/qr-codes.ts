import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read from the picture of that name. */
export async function readQrCode(page: Page, name: string) {
  const shown = await page.getByRole('img', { name }).screenshot();
  const { data, info } = await sharp(shown).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
