import type { ComponentProps, ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import { guardSpot, isSecondTap } from './double-tap';
import { noteCorrection } from './failure-causes';
import { themedStyles } from './theme';

const useStyles = themedStyles(({ target }) => ({
  target: { minHeight: target, minWidth: target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));

export type TappableProps = Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> &
  Pick<ComponentProps<typeof View>, 'style'> & {
    onPress: () => void;
    /** Every quick tap counts, as on a stepper. Otherwise a double tap is one tap. */
    repeats?: boolean;
  };

/** Whatever is tapped: large enough for a thumb, and visibly pressed. */
export function Tappable({
  style,
  role = 'button',
  onPress,
  repeats = false,
  ...props
}: TappableProps): ReactNode {
  const styles = useStyles();

  function press(): void {
    if (repeats || props['aria-checked'] !== undefined) noteCorrection();
    onPress();
  }

  function pressOnce(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (!repeats) guardSpot(event);
    press();
  }

  /** Browsers give the space bar to buttons only, and people expect it of radios and switches too. */
  function pressOnSpace(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role={role}
      onPress={pressOnce}
      {...(role !== 'button' && !props.disabled && { onKeyDown: pressOnSpace })}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
