import { scanIn, SCANNER_GAP_MS } from '@butcher/core/rules/typed-scans';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput } from 'react-native';
import { Field, type FieldHandle, type FieldProps } from '../../ui/Field';
import { deliverScan, useScans, type TypingScannerProps } from './use-scans';

const REFOCUS_MS = 500;

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });

/** A phone gives keys to a field or to nobody, so an unseen one holds the focus while no other wants it. */
export function TypingScanner({ onScan }: TypingScannerProps): ReactNode {
  const isListening = useScans(onScan);
  const field = useRef<FieldHandle>(null);
  useEffect(() => {
    if (!isListening) return;
    async function takeFreeFocus(): Promise<void> {
      // It would pull a screen reader away from what it is reading.
      if (await AccessibilityInfo.isScreenReaderEnabled()) return;
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }
    const timer = setInterval(() => void takeFreeFocus(), REFOCUS_MS);
    return () => clearInterval(timer);
  }, [isListening]);

  if (!isListening) return null;
  return (
    <TextInput
      ref={field}
      aria-hidden
      style={styles.unseen}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        field.current?.clear();
        const scanned = scanIn(nativeEvent.text);
        if (scanned !== null) deliverScan(scanned);
      }}
    />
  );
}

/** A field that hands a scan to the screen's `TypingScanner`, and keeps the text that it had. */
export function ScannableField({
  value = '',
  onChangeText,
  onSubmitEditing,
  ...props
}: FieldProps): ReactNode {
  const burst = useRef({ typed: '', lastKeyAt: 0, textBefore: '' });
  return (
    <Field
      {...props}
      value={value}
      onChangeText={onChangeText}
      onKeyPress={({ nativeEvent: { key }, timeStamp }) => {
        if (key.length > 1) return;
        const { typed, lastKeyAt, textBefore } = burst.current;
        burst.current =
          timeStamp - lastKeyAt > SCANNER_GAP_MS
            ? { typed: key, lastKeyAt: timeStamp, textBefore: value }
            : { typed: typed + key, lastKeyAt: timeStamp, textBefore };
      }}
      onSubmitEditing={(event) => {
        const scanned = scanIn(burst.current.typed);
        burst.current.typed = '';
        if (scanned === null) {
          onSubmitEditing?.(event);
          return;
        }
        onChangeText?.(burst.current.textBefore);
        // Once the screen has rendered the field's old text.
        setTimeout(() => deliverScan(scanned));
      }}
    />
  );
}
