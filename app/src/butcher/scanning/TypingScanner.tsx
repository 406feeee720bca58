import { scanIn, SCANNER_GAP_MS } from '@butcher/core/rules/typed-scans';
import { useRef, type ReactNode } from 'react';
import type { TextInputChangeEvent } from 'react-native';
import { noteCorrection } from '../../ui/failure-causes';
import { Field, type FieldProps } from '../../ui/Field';
import { deliverScan, useScans, type TypingScannerProps } from './use-scans';

/** Hears a scanner that acts as a keyboard, through a `ScannableField` or else the `UnseenField`. */
export function TypingScanner({ onScan }: TypingScannerProps): ReactNode {
  useScans(onScan);
  return null;
}

const NO_BURST = { typed: '', lastKeyAt: -Infinity, textBefore: '', text: '' };

/** A field that hands a scan to the screen's `TypingScanner`, and keeps the text that it had. */
export function ScannableField({
  value = '',
  onChangeText,
  onSubmitEditing,
  ...props
}: FieldProps): ReactNode {
  const burst = useRef(NO_BURST);

  /** Android reports no key of a scanner's, only the text that results, and at times several keys at once. */
  function follow({ nativeEvent: { text, selection }, timeStamp }: TextInputChangeEvent): void {
    noteCorrection();
    const { text: lastText, lastKeyAt } = burst.current;
    const goesOn = timeStamp - lastKeyAt <= SCANNER_GAP_MS * (text.length - lastText.length);
    const from = goesOn ? burst.current : { typed: '', textBefore: value, text: value };
    const caret = selection?.end ?? text.length;
    // A first key may take the place of what was selected.
    const keys = text.slice(0, caret).slice(-Math.max(1, text.length - from.text.length));
    burst.current = { ...from, typed: from.typed + keys, text, lastKeyAt: timeStamp };
  }

  function handOverScan(): boolean {
    const { typed, textBefore } = burst.current;
    burst.current = NO_BURST;
    const scanned = scanIn(typed);
    if (scanned === null) return false;
    onChangeText?.(textBefore);
    // Once the screen has rendered the field's old text.
    setTimeout(() => deliverScan(scanned));
    return true;
  }

  return (
    <Field
      {...props}
      value={value}
      onChange={follow}
      onChangeText={onChangeText}
      onSubmitEditing={(event) => {
        if (!handOverScan()) onSubmitEditing?.(event);
      }}
      onEndEditing={handOverScan}
    />
  );
}
