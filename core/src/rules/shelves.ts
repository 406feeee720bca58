import { SECTIONS, type Section } from './catalog.ts';
import { groupsOf } from './groups.ts';
import type { Item } from './items.ts';

/** One family's items in one section. */
export interface Shelf {
  key: string;
  section: Section;
  family: string | null;
  items: Item[];
}

const keyOf = ({ section, family }: Pick<Item, 'section' | 'family'>): string => `${section}/${family ?? ''}`;

/** In the shop's order. What has no family comes last, except that the boxes open their section. */
export function shelvesOf(items: readonly Item[], families: readonly string[]): Shelf[] {
  const byKey = groupsOf(items, keyOf);
  return SECTIONS.flatMap((section) =>
    (section === 'gift' ? [null, ...families] : [...families, null]).flatMap((family) => {
      const key = keyOf({ section, family });
      const shelved = byKey.get(key);
      return shelved ? { key, section, family, items: shelved } : [];
    }),
  );
}

export const firstSectionOf = (shelves: readonly Shelf[]): Section => shelves[0]?.section ?? 'everyday';

/** A section's shelves. One with no family is headed `others`, unless it comes first and needs no heading. */
export const headedShelves = (
  shelves: readonly Shelf[],
  section: Section,
  others: string,
): (Shelf & { heading: string | null })[] =>
  shelves
    .filter((shelf) => shelf.section === section)
    .map((shelf, index) => ({ ...shelf, heading: shelf.family ?? (index > 0 ? others : null) }));
