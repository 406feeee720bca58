import { scanIn, SCANNER_GAP_MS } from '@butcher/core/rules/typed-scans';
import { useLayoutEffect, type ReactNode } from 'react';
import { deliverScan, useScans, type TypingScannerProps } from './use-scans';

// A page hears the keys of every field.
export { Field as ScannableField } from '../../ui/Field';

/** Gives a way to put a field back as it is now. */
function snapshotOf(field: EventTarget | null): (() => void) | undefined {
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return;
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    field.setRangeText(value, 0, field.value.length);
    field.setSelectionRange(selectionStart, selectionEnd);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  };
}

/** Hears a scanner that acts as a keyboard. Its keys are only known for a scan at the end, and then taken back. */
export function TypingScanner({ onScan }: TypingScannerProps): ReactNode {
  const isListening = useScans(onScan);
  // From the moment that the screen shows, or it would hear only the end of a quick scan.
  useLayoutEffect(() => {
    if (!isListening) return;
    let typed = '';
    let lastKeyAt = 0;
    let restoreField: (() => void) | undefined;

    function follow(event: KeyboardEvent): void {
      if (event.repeat || event.timeStamp - lastKeyAt > SCANNER_GAP_MS) typed = '';
      lastKeyAt = event.timeStamp;
      if (/^.$/.test(event.key)) {
        if (typed === '') restoreField = snapshotOf(event.target);
        typed += event.key;
      } else if (event.key === 'Enter' || event.key === 'Tab') {
        const scanned = scanIn(typed);
        typed = '';
        if (scanned === null) return;
        // Or it would press whichever button has the focus.
        event.preventDefault();
        event.stopImmediatePropagation();
        restoreField?.();
        // Once the screen has rendered the field's old text.
        setTimeout(() => deliverScan(scanned));
      }
    }
    window.addEventListener('keydown', follow, { capture: true });
    return () => window.removeEventListener('keydown', follow, { capture: true });
  }, [isListening]);
  return null;
}
