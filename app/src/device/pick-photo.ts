import { ApiError } from '@butcher/core/contract/errors';
import { PHOTO_LIMITS } from '@butcher/core/rules/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const AS_JPEG = { format: SaveFormat.JPEG, side: PHOTO_LIMITS.keptSide };
// JPEG would turn a transparent background black. PNG weighs more, so it gets fewer pixels.
const AS_PNG = { format: SaveFormat.PNG, side: 1100 };

/** Phones hand over HEIC, which the server cannot read, and far more pixels than are worth sending. */
async function reencode({ uri, mimeType = '' }: ImagePickerAsset): Promise<string> {
  const { format, side } = /png|webp|gif|svg/.test(mimeType) ? AS_PNG : AS_JPEG;
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  try {
    const image = await context.renderAsync();
    const { base64 = '' } = await image
      .saveAsync({ format, compress: 0.85, base64: true })
      .finally(() => image.release());
    return base64;
  } finally {
    context.release();
  }
}

/** Fails only with an `ApiError`. The system's own picker shows the library, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<{ base64: string } | 'cancelled' | 'refused'> {
  let asset: ImagePickerAsset | undefined;
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { base64: await reencode(asset) } : 'cancelled';
  } catch {
    // Most browsers cannot read HEIC either.
    throw new ApiError('unsupported_photo', /hei[cf]/.test(asset?.mimeType ?? '') ? { format: 'HEIC' } : {});
  }
}
