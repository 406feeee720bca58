import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent. */
export const CoverPhoto = ({ url }: { url: string }): ReactNode => (
  <Image source={url} alt="" style={StyleSheet.absoluteFill} />
);
