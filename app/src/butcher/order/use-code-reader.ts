import type { ApiError } from '@butcher/core/contract/errors';
import { pickupCodeIn } from '@butcher/core/rules/order-references';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../../api/call';
import { useWorkplace } from '../../navigation/workplace';
import { useTicketScan } from '../scanning/use-ticket-scan';
import { presentCode } from './presented-code';

export interface CodeReader {
  /** Opens the order that a pickup code or a ticket leads to. */
  read: (text: string) => void;
  forget: () => void;
  /** What was last read. */
  text: string | undefined;
  isPending: boolean;
  error: ApiError | null;
  problem: 'unknownCode' | 'notOurs' | undefined;
  /** Two orders may share a code, and the customer's name must then decide. */
  candidates: { orderId: string; open: () => void }[];
}

export function useCodeReader(): CodeReader {
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const [text, setText] = useState<string>();

  function openHandover(orderId: string, pickupCode: string): void {
    presentCode(orderId, pickupCode);
    navigation.navigate('CounterOrder', { orderId });
  }
  // Not a read: wrong tries are counted, so it is never repeated unasked.
  const { mutate, reset, data, variables, error, isPending } = useMutation({
    mutationFn: (pickupCode: string) => call('find_by_pickup_code', { shopId, pickupCode }),
  });

  const open = useTicketScan((scanned) => {
    setText(scanned);
    const pickupCode = pickupCodeIn(scanned);
    if (pickupCode === null) return reset();
    mutate(pickupCode, {
      onSuccess({ orderIds: [only, other] }) {
        if (only !== undefined && other === undefined) openHandover(only, pickupCode);
      },
    });
  });
  function forget(): void {
    setText(undefined);
    reset();
  }

  const isForeign = text !== undefined && pickupCodeIn(text) === null;
  const unknownCode = data?.orderIds.length === 0 ? 'unknownCode' : undefined;
  return {
    read(scanned) {
      forget();
      open(scanned);
    },
    forget,
    text,
    isPending,
    error,
    problem: isForeign ? 'notOurs' : unknownCode,
    candidates:
      data && data.orderIds.length > 1
        ? data.orderIds.map((orderId) => ({ orderId, open: () => openHandover(orderId, variables) }))
        : [],
  };
}
