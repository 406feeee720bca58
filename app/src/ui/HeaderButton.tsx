import type { ReactNode } from 'react';
import { Button, IconButton } from './Button';
import type { Glyph } from './Icon';
import { useIsTablet } from './layout';

/** Beside a screen's title, where only a tablet has room for its label. */
export function HeaderButton(button: { label: string; glyph: Glyph; onPress: () => void }): ReactNode {
  return useIsTablet() ? <Button {...button} look="quiet" /> : <IconButton {...button} />;
}
