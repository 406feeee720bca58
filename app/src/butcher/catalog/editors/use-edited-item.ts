import type { OutputOf } from '@butcher/core/contract/operations';
import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { operationQuery } from '../../../api/hooks';
import { useWorkplace } from '../../../navigation/workplace';

export interface ItemKey {
  shopId: string;
  id: string;
}

/**
 * The key that an editor saves under and, for an existing item, that item as it is now. It is read once and
 * never from the cache, since saving a form filled from an old copy would undo a colleague's change.
 */
export function useEditedItem<Name extends 'get_product' | 'get_box'>(
  name: Name,
  existingId: string | undefined,
): { itemKey: ItemKey; reading: UseQueryResult<OutputOf<Name>> } {
  const [id] = useState(() => existingId ?? randomUUID());
  const itemKey = { shopId: useWorkplace().shopId, id };
  // A price typed in the list may still be on its way.
  const isWriting = useIsMutating() > 0;
  const reading = useQuery({
    ...operationQuery(name, itemKey),
    enabled: existingId !== undefined && !isWriting,
    staleTime: 'static',
    gcTime: 0,
  });
  return { itemKey, reading };
}
