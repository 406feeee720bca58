import { boardText } from '@butcher/core/locales/butcher/board';
import { pickupCodeIn } from '@butcher/core/rules/order-references';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { TypingScanner } from '../scanning/TypingScanner';
import { useCodeReader } from './use-code-reader';

export interface OrderScannerProps {
  /** For an order that waits for its pickup code. */
  onPickupCode?: (pickupCode: string) => void;
}

/** A bag's ticket or a customer's code leads from one order to the next, as it does from the board. */
export function OrderScanner({ onPickupCode }: OrderScannerProps): ReactNode {
  const say = useText(boardText).codes;
  const reader = useCodeReader();
  const problem = reader.candidates.length > 0 ? 'shared' : reader.problem;

  function read(scanned: string): void {
    if (onPickupCode && pickupCodeIn(scanned) !== null) onPickupCode(scanned);
    else reader.read(scanned);
  }

  return (
    <>
      <TypingScanner onScan={read} />
      {problem && <Notice tone="bad" isResult text={say[problem]} />}
      <Failure error={reader.error} />
    </>
  );
}
