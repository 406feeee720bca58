import { scanIn, SCANNER_GAP_MS } from '@butcher/core/rules/typed-scans';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput } from 'react-native';
import { Field, type FieldHandle, type FieldProps } from '../../ui/Field';
import { deliverScan, useScans, type TypingScannerProps } from './use-scans';

const REFOCUS_MS = 500;

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });

/** A sheet's comes after its screen's, which Android gives no keys while the sheet is open. */
const unseenFields: FieldHandle[] = [];

async function takeFreeFocus(): Promise<void> {
  // It would pull a screen reader away from what it is reading.
  if (await AccessibilityInfo.isScreenReaderEnabled()) return;
  if (!TextInput.State.currentlyFocusedInput() || unseenFields.some((field) => field.isFocused()))
    unseenFields.at(-1)?.focus();
}

/** A phone gives keys to a field or to nobody, so an unseen one holds the focus while no other wants it. */
export function TypingScanner({ onScan }: TypingScannerProps): ReactNode {
  const isListening = useScans(onScan);
  const field = useRef<FieldHandle>(null);
  useEffect(() => {
    const own = field.current;
    if (!isListening || !own) return;
    unseenFields.push(own);
    const timer = setInterval(() => void takeFreeFocus(), REFOCUS_MS);
    return () => {
      clearInterval(timer);
      unseenFields.splice(unseenFields.indexOf(own), 1);
    };
  }, [isListening]);

  function finish({ nativeEvent }: { nativeEvent: { text: string } }): void {
    field.current?.clear();
    const scanned = scanIn(nativeEvent.text);
    if (scanned !== null) deliverScan(scanned);
  }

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
      onSubmitEditing={finish}
      // A scan that ends in Tab leaves the field.
      onEndEditing={finish}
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

  function handOverScan(): boolean {
    const scanned = scanIn(burst.current.typed);
    burst.current.typed = '';
    if (scanned === null) return false;
    onChangeText?.(burst.current.textBefore);
    // Once the screen has rendered the field's old text.
    setTimeout(() => deliverScan(scanned));
    return true;
  }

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
        if (!handOverScan()) onSubmitEditing?.(event);
      }}
      onEndEditing={handOverScan}
    />
  );
}
