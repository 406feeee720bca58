import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/butcher/board';
import { orderNumberIn } from '@butcher/core/rules/order-numbers';
import { matcherFor } from '@butcher/core/rules/search';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { operationQuery } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import type { FieldProps } from '../../ui/Field';

export interface OrderSearch {
  field: FieldProps;
  /** Null while nothing is sought. */
  found: { orders: OrderSummary[]; empty: string } | null;
}

function matchesOn({ orders }: Board, query: string): OrderSummary[] {
  const number = orderNumberIn(query);
  const matches = matcherFor(query);
  return orders.filter((order) =>
    number === null ? matches(order.customerName ?? '') : order.number === number,
  );
}

/** The board answers at once, and offline too. The server then adds the orders that have left it. */
export function useOrderSearch(board: Board): OrderSearch {
  const say = useText(boardText);
  const { shopId } = useWorkplace();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const { data, isError } = useQuery({
    ...operationQuery('find_orders', { shopId, query }, { live: true }),
    enabled: query !== '',
    gcTime: 0,
  });
  // The last customer's name would hide the board from whoever comes to it next.
  useFocusEffect(useCallback(() => () => setTyped(''), []));

  const unanswered = isError ? say.nothingOnBoard : say.searching;
  return {
    field: { label: say.search, value: typed, onChangeText: setTyped },
    found: query
      ? { orders: data?.orders ?? matchesOn(board, query), empty: data ? say.nothingFound : unanswered }
      : null,
  };
}
