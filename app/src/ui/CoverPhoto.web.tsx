import type { ReactNode } from 'react';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** A browser caches and defers images by itself, so the first script does without expo-image. */
export const CoverPhoto = ({ url }: { url: string }): ReactNode => (
  <img src={url} alt="" loading="lazy" style={COVER} />
);
