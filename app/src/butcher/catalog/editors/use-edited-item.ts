import type { OutputOf } from '@butcher/core/contract/operations';
import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { operationQuery } from '../../../api/hooks';
import { useWorkplace } from '../../../navigation/workplace';

export interface EditedItem<Stored> {
  /** What a save names. The server refuses it if the version is no longer the item's. */
  key: { shopId: string; id: string; version?: string };
  /** As it was last read. Undefined for a new item. */
  stored: Stored | undefined;
  isDeleted: boolean;
  reading: UseQueryResult<Stored>;
}

/** An editor starts from a fresh read, never from the cache, and then follows other devices. */
export function useEditedItem<Name extends 'get_product' | 'get_box'>(
  name: Name,
  existingId: string | undefined,
): EditedItem<OutputOf<Name>> {
  const [id] = useState(() => existingId ?? randomUUID());
  const { shopId } = useWorkplace();
  // A price typed in the list may still be on its way.
  const isWriting = useIsMutating() > 0;
  const reading = useQuery({
    ...operationQuery(name, { shopId, id }),
    enabled: existingId !== undefined && !isWriting,
    gcTime: 0,
  });
  const isDeleted = reading.error?.code === 'not_allowed';
  const stored = reading.data;
  return {
    key: { shopId, id, version: isDeleted ? undefined : stored?.version },
    stored,
    isDeleted,
    reading,
  };
}
