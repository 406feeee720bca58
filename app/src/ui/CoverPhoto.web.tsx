import type { ReactNode } from 'react';
import { usePhotoRetries } from './photo-retries';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** A browser caches and defers images by itself, so the first script does without expo-image. */
export function CoverPhoto({ url }: { url: string }): ReactNode {
  const { isShown, onError } = usePhotoRetries();
  return isShown && <img src={url} alt="" loading="lazy" style={COVER} onError={onError} />;
}
