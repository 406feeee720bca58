import { basicText } from '@butcher/core/locales/common/basics';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useText } from '../device/language';
import { Button } from './Button';
import { SCREEN_LIST } from './Screen';
import { Failure, Loaded } from './states';
import { space } from './theme';

const SCREENS_AHEAD = 2;

interface PagedListProps<Page> {
  reading: UseInfiniteQueryResult<{ pages: Page[] }>;
  /** Keyed elements: cards, and any headings between them. Only those in sight are drawn. */
  rowsOf: (pages: Page[]) => ReactElement[];
  empty: ReactElement;
}

/** A screen's list of cards, which asks for the next page on nearing its end. */
export function PagedList<Page>({ reading, rowsOf, empty }: PagedListProps<Page>): ReactNode {
  const say = useText(basicText);
  const { fetchNextPage } = reading;
  const canAsk = reading.hasNextPage && !reading.isFetching;
  // The list reports its end once, perhaps while it is being read again.
  const [pagesAtEnd, setPagesAtEnd] = useState(0);
  const isNextDue = canAsk && !reading.isError && pagesAtEnd === reading.data?.pages.length;
  useEffect(() => {
    if (isNextDue) void fetchNextPage();
  }, [isNextDue, fetchNextPage]);
  const showMore = (): void => {
    if (canAsk) void fetchNextPage();
  };
  const offer = reading.isFetchNextPageError ? say.retry : say.showMore;
  return (
    <Loaded reading={reading}>
      {({ pages }) => (
        <FlatList
          {...SCREEN_LIST}
          contentContainerStyle={[SCREEN_LIST.contentContainerStyle, { gap: space.m }]}
          data={rowsOf(pages)}
          keyExtractor={(row) => String(row.key)}
          renderItem={({ item }) => item}
          onEndReachedThreshold={SCREENS_AHEAD}
          onEndReached={() => setPagesAtEnd(pages.length)}
          ListEmptyComponent={empty}
          ListFooterComponent={
            <>
              {reading.hasNextPage && (
                <Button
                  label={reading.isFetchingNextPage ? say.loading : offer}
                  look="quiet"
                  busy={reading.isFetchingNextPage}
                  onPress={showMore}
                />
              )}
              {reading.isFetchNextPageError && <Failure error={reading.error} />}
            </>
          }
        />
      )}
    </Loaded>
  );
}
