import type { Drawing } from '@butcher/core/look/drawings';
import { DRAWINGS } from '@butcher/core/look/drawings.generated';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { SERVER_URL } from '../device/server-url';
import { CoverPhoto } from './CoverPhoto';
import { radius, themedStyles, useTheme } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));

interface PictureProps {
  /** A public photo's path on the server. */
  photoUrl: string | null;
  drawing: Drawing;
  size: number;
  /** As wide as its parent, with the full photo. Otherwise it is a square with the thumbnail. */
  banner?: boolean;
}

/** A photo over its drawing, which shows until the photo arrives or when there is none. */
export function Picture({ photoUrl, drawing, size, banner = false }: PictureProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[useStyles().tile, { height: size, width: banner ? '100%' : size }]}>
      <Svg width={size * 0.62} height={size * 0.62} viewBox="0 0 512 512">
        <Path d={DRAWINGS[drawing]} fill={colors.accent} />
      </Svg>
      {photoUrl !== null && <CoverPhoto url={`${SERVER_URL}${photoUrl}${banner ? '' : '/thumbnail'}`} />}
    </View>
  );
}
