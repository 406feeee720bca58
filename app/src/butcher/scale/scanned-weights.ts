import type { Weighing } from '@butcher/core/contract/counter';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { ScannedWeight, type CountedLabel } from '@butcher/core/contract/scale';
import { gramsOf } from '@butcher/core/rules/scale-labels';
import type { UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { call } from '../../api/call';
import { useRead } from '../../api/hooks';
import { createStoredState, personalKey } from '../../device/stored-state';

/** A line with what this device shows for it, saved or not. */
export interface WeighedLine {
  line: OrderLine;
  weighing: Pick<Weighing, 'finalGrams' | 'unavailable'>;
}

export const useScale = (shopId: string): UseQueryResult<OutputOf<'get_scale'>> =>
  useRead('get_scale', { shopId }, { kept: true });

/** This device's scans, the latest last. One that was sent stays while its order is the one in hand. */
const useOwnScans = createStoredState(
  personalKey('scanned-weights'),
  v.object({ scans: v.array(v.object({ orderId: v.string(), weight: ScannedWeight, isSent: v.boolean() })) }),
  { scans: [] },
  { followsOtherTabs: false },
);

export function keepScannedWeight(orderId: string, weight: ScannedWeight): void {
  useOwnScans.setState(({ scans }) => ({
    scans: [
      ...scans.filter((scan) => !scan.isSent || scan.orderId === orderId),
      { orderId, weight, isSent: false },
    ],
  }));
}

/** Comes before an order's weights are sent, so that no device has a weight without knowing where it came from. */
export async function sendScannedWeights(orderId: string): Promise<void> {
  await useOwnScans.restored;
  for (const scan of useOwnScans.getState().scans) {
    if (scan.isSent || scan.orderId !== orderId) continue;
    await call('save_scanned_weight', { orderId, ...scan.weight });
    useOwnScans.setState(({ scans }) => ({
      scans: scans.map((each) => (each === scan ? { ...scan, isSent: true } : each)),
    }));
  }
}

export function useScannedWeights(orderId: string): {
  /** The labels that make up a line's weight: none if it was typed. */
  labelsOn: (entry: WeighedLine) => CountedLabel[];
  /** False while what colleagues scanned could not be read. */
  isKnown: boolean;
} {
  const reading = useRead('list_scanned_weights', { orderId }, { live: true, kept: true });
  const own = useOwnScans().scans.filter((scan) => scan.orderId === orderId);
  const weights = [...own.map(({ weight }) => weight).reverse(), ...(reading.data?.weights ?? [])];
  return {
    labelsOn: ({ line, weighing }) =>
      weights.find(({ lineId, labels }) => lineId === line.id && gramsOf(labels) === weighing.finalGrams)
        ?.labels ?? [],
    isKnown: reading.isSuccess,
  };
}
