import { ordersOfConcern } from '@butcher/core/rules/board';
import { useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, type ReactNode } from 'react';
import { boardQuery } from '../../api/board';
import { chime } from '../../device/chime';

const RING_EVERY_MS = 15_000;

/** Rings, on any of the shop's screens, for as long as an order or a request has not been seen. */
export function Ringer({ shopId }: { shopId: string }): ReactNode {
  const { data, isFetchedAfterMount } = useQuery({
    ...boardQuery(shopId),
    // A kept board never rings, and this is how a fresh one is told from it.
    refetchOnMount: 'always',
  });
  const unseen = data && ordersOfConcern('unseen', data).length;
  const unseenBefore = useRef(unseen);

  useEffect(() => {
    const hasGrown = unseen !== undefined && unseen > (unseenBefore.current ?? Infinity);
    unseenBefore.current = unseen;
    if (!unseen || !isFetchedAfterMount) return undefined;
    if (hasGrown) void chime();
    const ringing = setInterval(() => void chime(), RING_EVERY_MS);
    return () => clearInterval(ringing);
  }, [unseen, isFetchedAfterMount]);

  // A tablet that has gone to sleep cannot ring. A browser may refuse, which changes nothing else.
  useEffect(() => {
    const awake = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void awake.then((isAwake) => (isAwake ? deactivateKeepAwake() : undefined));
  }, []);

  return null;
}
