import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/butcher/board';
import { orderText } from '@butcher/core/locales/common/order';
import { orderIdInTicket, orderNumberIn, pickupCodeIn } from '@butcher/core/rules/order-references';
import { matcherFor } from '@butcher/core/rules/search';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { operationQuery } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack, useIsNarrow } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useCodeReader, type CodeReader } from '../order/use-code-reader';
import { CameraSheet } from '../scanning/CameraSheet';
import { TypingScanner } from '../scanning/TypingScanner';
import type { Listing } from './Cards';
import { useProductSearch } from './use-product-search';

const PAUSE_MS = 250;
const SUBJECTS = ['customer', 'product'] as const;

interface OrderSearch {
  /** The field, with the camera and the scanner. */
  bar: ReactNode;
  /** What became of the last code. */
  outcome: ReactNode;
  /** Undefined while nothing is sought. */
  found: Listing | undefined;
  clear: () => void;
}

const hasLetters = (query: string): boolean => /\p{L}/u.test(query);

function matchesOn({ orders }: Board, query: string): OrderSummary[] {
  const number = orderNumberIn(query);
  const matches = matcherFor(query);
  return orders.filter((order) =>
    number === null ? matches(order.customerName ?? '') : order.number === number,
  );
}

/** The board answers at once, and offline too. After a pause, the server adds the orders that are not on it. */
function useCustomerSearch(board: Board, query: string, hasPaused: boolean): Listing {
  const say = useText(boardText);
  const { shopId } = useWorkplace();
  const { data, isError } = useQuery({
    ...operationQuery('find_orders', { shopId, query }, { live: true }),
    enabled: query !== '' && hasPaused,
    gcTime: 0,
  });
  if (!data)
    return {
      orders: query ? matchesOn(board, query) : [],
      empty: isError ? say.nothingOnBoard : say.searching,
    };
  return {
    orders: data.orders,
    empty: hasLetters(query) ? say.noSuchCustomer : say.nothingFound,
    header: data.hasOlder ? <Text variant="detail">{say.hasOlder}</Text> : undefined,
  };
}

function CodeOutcome({ reader, board }: { reader: CodeReader; board: Board }): ReactNode {
  const say = useText(boardText).codes;
  const { number, untitled } = useText(orderText);
  if (reader.problem) return <Notice tone="bad" text={say[reader.problem]} />;
  if (reader.candidates.length === 0) return <Failure error={reader.error} />;
  return (
    <Notice tone="warn" text={say.shared}>
      {reader.candidates.map(({ orderId, open }) => {
        const order = board.orders.find(({ id }) => id === orderId);
        const label = order ? `${number(order.number)} ${order.customerName ?? ''}` : untitled;
        return <Button key={orderId} label={label} look="link" onPress={open} />;
      })}
    </Notice>
  );
}

export function useOrderSearch(board: Board): OrderSearch {
  const say = useText(boardText);
  const navigation = useNavigation();
  const reader = useCodeReader();
  const isNarrow = useIsNarrow();
  const [typed, setTyped] = useState('');
  const [pausedOn, setPausedOn] = useState('');
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>('customer');
  const [isFilming, setFilming] = useState(false);
  const query = typed.trim();
  const hasPaused = pausedOn === query;
  const byCustomer = useCustomerSearch(board, subject === 'customer' ? query : '', hasPaused);
  const byProduct = useProductSearch(subject === 'product' && hasPaused ? query : '', board.today);
  const isUntriedCode = pickupCodeIn(query) !== null && (reader.text !== query || reader.error !== null);

  function type(text: string): void {
    setTyped(text);
    reader.forget();
  }
  function clear(): void {
    type('');
    setSubject('customer');
  }

  const onPause = useEffectEvent(() => {
    setPausedOn(query);
    // Six digits from a zero may be the start of a phone number, and wrong codes are counted.
    if (isUntriedCode && !query.startsWith('0')) reader.read(query);
  });
  useEffect(() => {
    const timer = setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  // The last customer's name would hide the board from whoever comes to it next. A recall's list is worked through.
  const onLeave = useEffectEvent(() => (subject === 'product' && query ? reader.forget() : clear()));
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);

  const { header, ...listing } = subject === 'product' ? byProduct : byCustomer;
  const subjects = SUBJECTS.map((value) => ({ value, label: say.subjects[value] }));
  return {
    clear,
    bar: (
      <Row gap="none">
        <Stack fill>
          <SearchField
            label={say.search}
            placeholder={isNarrow ? say.searchInShort : say.search}
            value={typed}
            onChangeText={type}
            onSubmitEditing={() => (isUntriedCode || orderIdInTicket(query)) && reader.read(query)}
          />
        </Stack>
        {typed ? (
          <IconButton label={say.clearSearch} glyph={X} onPress={clear} />
        ) : (
          <IconButton label={say.codes.scan} glyph={ScanLine} onPress={() => setFilming(true)} />
        )}
        <TypingScanner onScan={reader.read} />
        {isFilming && (
          <CameraSheet
            title={say.codes.scan}
            hint={say.codes.aim}
            onScan={reader.read}
            onClose={() => setFilming(false)}
          />
        )}
      </Row>
    ),
    outcome: <CodeOutcome reader={reader} board={board} />,
    found: query
      ? {
          ...listing,
          ...((isUntriedCode || reader.text === query) && { empty: reader.isPending ? say.searching : '' }),
          header: (
            <Stack gap="s">
              {isUntriedCode && <Button label={say.codes.use} writes onPress={() => reader.read(query)} />}
              {(subject === 'product' || hasLetters(query)) && (
                <Segments label={say.search} options={subjects} value={subject} onChange={setSubject} />
              )}
              {header}
            </Stack>
          ),
        }
      : undefined,
  };
}
