import { chatText } from '@butcher/core/locales/chat';
import { commonText } from '@butcher/core/locales/common';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList } from 'react-native';
import { useText } from '../device/language';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SCREEN_LIST } from '../ui/Screen';
import { Failure, Loading } from '../ui/states';
import { Bubble, type BubbleProps } from './Bubble';

const renderBubble = ({ item }: { item: BubbleProps }): ReactElement => <Bubble {...item} />;

/** What stands above the oldest message shown. */
function Earlier({ reading }: { reading: UseInfiniteQueryResult }): ReactNode {
  const say = useText(chatText);
  const { retry } = useText(commonText);
  if (reading.data === undefined) {
    if (!reading.error || reading.isFetching) return <Loading />;
    return (
      <Notice text={say.notLoaded}>
        <Button label={retry} look="link" onPress={() => void reading.refetch()} />
      </Notice>
    );
  }
  return (
    reading.hasNextPage && (
      <>
        {reading.isFetchNextPageError && <Failure error={reading.error} />}
        <Button
          label={say.earlier}
          look="quiet"
          busy={reading.isFetchingNextPage}
          onPress={() => void reading.fetchNextPage()}
        />
      </>
    )
  );
}

interface MessageListProps {
  ref: Ref<FlatList<BubbleProps>>;
  reading: UseInfiniteQueryResult;
  /** Newest first. */
  bubbles: BubbleProps[];
}

/** Starts at the newest message, and asks for earlier ones on reaching the top. */
export function MessageList({ ref, reading, bubbles }: MessageListProps): ReactNode {
  const canAskEarlier = reading.hasNextPage && !reading.isFetching && !reading.isError;
  return (
    <FlatList
      {...SCREEN_LIST}
      ref={ref}
      inverted
      role="log"
      aria-label={useText(chatText).title}
      tabIndex={0}
      data={bubbles}
      renderItem={renderBubble}
      ListFooterComponent={<Earlier reading={reading} />}
      windowSize={7}
      onEndReached={canAskEarlier ? () => void reading.fetchNextPage() : undefined}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
    />
  );
}
