import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoRetries } from './photo-retries';

/** Fills its parent. */
export function CoverPhoto({ url }: { url: string }): ReactNode {
  const { isShown, onError } = usePhotoRetries();
  return isShown && <Image source={url} alt="" style={StyleSheet.absoluteFill} onError={onError} />;
}
