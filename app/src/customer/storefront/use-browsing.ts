import { storefrontText } from '@butcher/core/locales/customer/storefront';
import type { Section } from '@butcher/core/rules/catalog';
import { searchAmongItems, type Item } from '@butcher/core/rules/items';
import type { Search } from '@butcher/core/rules/search';
import { firstSectionOf, headedShelves, shelvesOf, type Shelf } from '@butcher/core/rules/shelves';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useText } from '../../device/language';
import { useBackToEnd } from '../../ui/navigation-habits';
import type { ShopPage } from '../basket/use-shop';
import { useJumpingList, type JumpingList } from './use-jumping-list';

/** Large text wraps the tabs, and at its largest the search. Taller than this they scroll away, or they would hide the products. */
const TALLEST_PINNED = { tabs: 64, bar: 140 };

export type ShelvesRow = { key: string } & (
  | { kind: 'header' | 'bar' | 'tabs' | 'nothing' }
  | { kind: 'heading'; heading: string }
  | { kind: 'items'; items: Item[] }
);

export interface Browsing {
  shelves: Shelf[];
  /** The header, the bar that holds the search and the tabs, then the products. */
  rows: ShelvesRow[];
  columns: number;
  list: JumpingList<ShelvesRow>;
  pinsBar: boolean;
  /** If not, they leave the bar for a row of their own. */
  pinsTabs: boolean;
  query: string;
  isSearching: boolean;
  section: Section;
  /** The key of the shelf at the top of the list. */
  shelfInSight: string | undefined;
  /** A new one each time, even to the same shelf. */
  lastJump: { to: string } | undefined;
  search: (query: string) => void;
  showSection: (section: Section) => void;
  showShelf: (shelf: Shelf) => void;
  onBarHeight: (height: number) => void;
  onTabsHeight: (height: number) => void;
  onScroll: (offset: number) => void;
}

const inRowsOf = (columns: number, items: Item[]): ShelvesRow[] =>
  items.flatMap(({ id }, index) =>
    index % columns === 0 ? { key: id, kind: 'items', items: items.slice(index, index + columns) } : [],
  );

/** If nothing is spelled so, what nearly is, under a heading that says so. */
function rowsFound(find: Search<Item>, query: string, columns: number, heading: string): ShelvesRow[] {
  const found = find(query);
  if (found.length > 0) return inRowsOf(columns, found);
  const near = inRowsOf(columns, find(query, { forgivesSlips: true }));
  return near.length > 0 ? [{ key: 'near', kind: 'heading', heading }, ...near] : [];
}

/** Where a customer is among a shop's products, and the ways to go elsewhere. */
export function useBrowsing({ items, families }: ShopPage, columns: number): Browsing {
  const { otherProducts, didYouMean } = useText(storefrontText);
  const shelves = useMemo(() => shelvesOf(items, families), [items, families]);
  const find = useMemo(() => searchAmongItems(items), [items]);
  const [query, setQuery] = useState('');
  const [section, setSection] = useState(() => firstSectionOf(shelves));
  const [barHeight, setBarHeight] = useState(0);
  const [pinsTabs, setPinsTabs] = useState(true);
  const [shelfPassed, setShelfPassed] = useState<string>();
  const [lastJump, setLastJump] = useState<Browsing['lastJump']>();
  const scrolled = useRef(0);
  // Typing never waits for the results, and clearing the field is not put off.
  const laggingQuery = useDeferredValue(query.trim());
  const sought = query.trim() && laggingQuery;
  const endSearch = useCallback(() => setQuery(''), []);
  useBackToEnd(query !== '', endSearch);

  const rows = useMemo((): ShelvesRow[] => {
    const products = sought
      ? rowsFound(find, sought, columns, didYouMean)
      : headedShelves(shelves, section, otherProducts).flatMap(({ key, heading, ...shelf }) => [
          ...(heading === null ? [] : [{ key, kind: 'heading', heading } as const]),
          ...inRowsOf(columns, shelf.items),
        ]);
    const frame = ['header', 'bar', !pinsTabs && 'tabs', products.length === 0 && 'nothing'] as const;
    return [...frame.flatMap((kind) => (kind ? { key: kind, kind } : [])), ...products];
  }, [sought, find, shelves, section, otherProducts, didYouMean, columns, pinsTabs]);

  const list = useJumpingList(rows);
  const pinsBar = barHeight <= TALLEST_PINNED.bar;
  const covered = pinsBar ? barHeight : 0;
  const shown = sought ? [] : shelves.filter((shelf) => shelf.section === section);

  function enter(next: Section, jump?: Browsing['lastJump']): void {
    endSearch();
    setSection(next);
    setLastJump(jump);
  }

  return {
    shelves,
    rows,
    columns,
    list,
    pinsBar,
    pinsTabs,
    query,
    isSearching: sought !== '',
    section,
    shelfInSight: (shown.find(({ key }) => key === shelfPassed) ?? shown[0])?.key,
    lastJump,
    search(typed) {
      setQuery(typed);
      setLastJump(undefined);
      list.jumpTo('bar', 0);
    },
    showSection(next) {
      enter(next);
      const [, barOffset = 0] = list.offsetsOf(rows);
      list.jumpTo('bar', Math.max(0, barOffset - scrolled.current));
    },
    showShelf(shelf) {
      enter(shelf.section, { to: shelf.key });
      if (shelf.key === shelves.find((each) => each.section === shelf.section)?.key) list.jumpTo('bar', 0);
      else list.jumpTo(shelf.key, covered);
    },
    onBarHeight: setBarHeight,
    onTabsHeight(height) {
      // A screen that another one covers measures nothing.
      if (height > 0) setPinsTabs(height <= TALLEST_PINNED.tabs);
    },
    onScroll(offset) {
      scrolled.current = offset;
      const offsets = list.offsetsOf(rows);
      const passed = rows.filter(
        ({ kind }, index) => kind === 'heading' && (offsets[index - 1] ?? 0) < offset + covered,
      );
      setShelfPassed(passed.at(-1)?.key);
    },
  };
}
