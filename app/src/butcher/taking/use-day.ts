import type { OutputOf } from '@butcher/core/contract/operations';
import type { DayAndTime } from '@butcher/core/rules/pickup-warnings';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { operationQuery, useRead } from '../../api/hooks';
import type { Draft } from './drafts';

const TICK_MS = 30_000;

// Swedish writes dates and times as the contract does.
const parisDates = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Paris',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});
const parisTimes = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Paris',
  hour: '2-digit',
  minute: '2-digit',
});

export interface Day {
  now: DayAndTime;
  /** Of the draft's day, once there is one and the server has answered. */
  load: OutputOf<'get_day_load'> | undefined;
  isUnchecked: boolean;
}

/** The server says which day it is. Orders are taken offline too, and then the device's clock has to. */
export function useDay({ id, shopId, seen, typed: { date } }: Draft): Day {
  const [instant, setInstant] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setInstant(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);

  const { today = '' } = useRead('get_day_load', { shopId }, { kept: true }).data ?? {};
  const { data: load, isError } = useQuery({
    ...operationQuery('get_day_load', { shopId, date, orderId: seen ? id : undefined }, { live: true }),
    // Without the order's id at its top, or only that order's changes would refresh it.
    queryKey: ['get_day_load', { shopId, date }, seen && id],
    enabled: date !== '',
    subscribed: useIsFocused(),
  });
  return {
    now: { date: today || parisDates.format(instant), time: parisTimes.format(instant) },
    load,
    isUnchecked: isError,
  };
}
