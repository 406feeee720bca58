import type { ApiError } from '@butcher/core/contract/errors';
import type { Order } from '@butcher/core/contract/orders';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { queryClient } from '../api/cache';
import { useIsOnline } from '../api/connection';

/** Long enough to read of a cut that lasted only an instant. */
const STEADY_CONNECTION_MS = 4000;

const corrections = createStore(() => 0);

/** Fields, choices and steppers call it: what was refused is no longer what is on screen. */
export const noteCorrection = (): void => corrections.setState((count) => count + 1, true);

const isOfWrite = (error: ApiError): boolean =>
  queryClient
    .getMutationCache()
    .getAll()
    .some(({ state }) => state.error === error);

/** The first read after a refusal shows why it was refused, so only a later change counts. */
function onOrderMovingOn({ temporary }: ApiError, listener: () => void): () => void {
  const cache = queryClient.getQueryCache();
  const shown = cache.find<Order>({ queryKey: ['get_order'], exact: false, type: 'active' });
  const progress = (): string => [shown?.state.data?.stage, shown?.state.data?.events.length].join();
  let known = temporary ? progress() : undefined;
  return cache.subscribe((change) => {
    if (change.query !== shown || change.type !== 'updated' || change.action.type !== 'success') return;
    known ??= progress();
    if (known !== progress()) listener();
  });
}

/** Whether what made a write fail has passed. Other errors go when whatever gave them stops doing so. */
export function useHasCauseGone(error: ApiError): boolean {
  const navigation = use(NavigationContext);
  const [past, setPast] = useState<ApiError>();

  useEffect(() => {
    const pass = (): void => setPast(error);
    const stops = [
      onOrderMovingOn(error, pass),
      ...(error.temporary ? [] : [corrections.subscribe(pass), navigation?.addListener('blur', pass)]),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [error, navigation]);

  return past === error && isOfWrite(error);
}

/** Whether a write that found no connection would find one now. */
export function useIsReconnected(error: ApiError): boolean {
  const isOnline = useIsOnline();
  const [past, setPast] = useState<ApiError>();
  useEffect(() => {
    if (!isOnline || error.code !== 'unreachable') return;
    const waiting = setTimeout(() => setPast(error), STEADY_CONNECTION_MS);
    return () => clearTimeout(waiting);
  }, [error, isOnline]);
  return isOnline && past === error && isOfWrite(error);
}
