import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';

/** `KeyboardAvoidingView` only hears of changes, and Android tells of none when the focus moves to a new view. */
function useHeightOfOpenKeyboard(): number {
  const [height, setHeight] = useState(Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0);
  useEffect(() => {
    const changes = (['keyboardDidShow', 'keyboardDidHide'] as const).map((change) =>
      Keyboard.addListener(change, () => setHeight(0)),
    );
    return () => changes.forEach((change) => change.remove());
  }, []);
  return height;
}

/** The root of a screen or a sheet, which the keyboard shortens. */
export function AboveKeyboard({
  children,
  ...props
}: ComponentProps<typeof KeyboardAvoidingView>): ReactNode {
  const height = useHeightOfOpenKeyboard();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Or the screen behind a sheet would scroll to the sheet's field.
      onFocus={(event) => event.stopPropagation()}
      {...props}
    >
      {children}
      {height > 0 && <View style={{ height }} />}
    </KeyboardAvoidingView>
  );
}
