import { scanIn } from '@butcher/core/rules/typed-scans';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput } from 'react-native';
import type { FieldHandle } from '../../ui/Field';
import { deliverScan, useIsScanAwaited } from './use-scans';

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

/**
 * A phone gives a scanner's keys to a field or to nobody, so this one holds the focus while no other wants it.
 * It stands outside what scrolls, which would jump to it each time.
 */
export function UnseenField(): ReactNode {
  const isAwaited = useIsScanAwaited();
  const isListening = useIsFocused() && isAwaited;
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
