import { boardText } from '@butcher/core/locales/board';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { operationQuery } from '../../api/hooks';
import { useText } from '../../device/language';
import { Loaded } from '../../ui/states';
import { Cards } from './Columns';

export function FoundOrders(search: { shopId: string; query: string }): ReactNode {
  const { nothingFound } = useText(boardText);
  const reading = useQuery({
    ...operationQuery('find_orders', search, { live: true }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return <Loaded reading={reading}>{(found) => <Cards {...found} empty={nothingFound} />}</Loaded>;
}
