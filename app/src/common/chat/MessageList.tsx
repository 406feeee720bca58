import { basicText } from '@butcher/core/locales/common/basics';
import { chatText } from '@butcher/core/locales/common/chat';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Failure, Loading } from '../../ui/states';
import { ThreadList, type ThreadHandle } from '../../ui/ThreadList';
import { Bubble, type BubbleProps } from './Bubble';

/** What stands above the oldest message shown. */
function Earlier({ reading }: { reading: UseInfiniteQueryResult }): ReactNode {
  const say = useText(chatText);
  const { retry } = useText(basicText);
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
  ref: Ref<ThreadHandle>;
  reading: UseInfiniteQueryResult;
  /** Newest first. */
  bubbles: BubbleProps[];
}

/** Starts at the newest message, and asks for earlier ones on reaching the top. */
export function MessageList({ ref, reading, bubbles }: MessageListProps): ReactNode {
  const canAskEarlier = reading.hasNextPage && !reading.isFetching && !reading.isError;
  return (
    <ThreadList
      ref={ref}
      label={useText(chatText).title}
      newestFirst={bubbles.map((bubble) => (
        <Bubble key={bubble.id} {...bubble} />
      ))}
      top={<Earlier reading={reading} />}
      onNearTop={() => {
        if (canAskEarlier) void reading.fetchNextPage();
      }}
    />
  );
}
