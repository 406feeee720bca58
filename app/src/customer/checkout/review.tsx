import type { InputOf, OperationName, OutputOf } from '@butcher/core/contract/operations';
import { itemsOf } from '@butcher/core/rules/items';
import { holdDayOf, isFarAhead } from '@butcher/core/rules/late-hold';
import { useState, type ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { operationQuery, useRead } from '../../api/hooks';
import { useLanguage } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { shownData } from '../../ui/states';
import { describeNews } from '../basket/describe-news';
import { isOutdated, priceSelection, NO_NEWS, type Selection } from '../basket/selection';
import { useShop } from '../basket/use-shop';
import { describeObstacle } from './describe-obstacles';
import { obstaclesTo, type Contents, type Intent, type Obstacle } from './obstacles';
import { useAgeQuestion, type AgeQuestion } from './use-age-question';

export interface Review {
  obstacles: Obstacle[];
  /** It has a slot, and nothing is known against it. */
  isReady: boolean;
  age: AgeQuestion;
  /** Changes that came while the screen was open, and so perhaps an instant before a tap. */
  lateNews: string[];
  /** For the slot picker. */
  contents: Contents;
  /** By the server's clock. */
  now: Date;
  /** The day of the hold, if a card asked for now would only be saved. */
  holdOn: string | null;
  /** Asks the shop afresh. If not, the screen by then says why. */
  stillStands: () => Promise<boolean>;
}

/** Not through the cache's own fetch, which any refresh would cancel. */
async function readAfresh<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
): Promise<OutputOf<Name>> {
  const { queryKey, queryFn } = operationQuery(name, input);
  const answer = await queryFn({ queryKey });
  queryClient.setQueryData(queryKey, answer);
  return answer;
}

const lateHoldDayOf = ({ slot }: Intent, now: Date): string | null =>
  slot && isFarAhead(new Date(slot.at), now) ? holdDayOf(slot.date) : null;

/** Holds an intent against the shop as it is now. `selection` is the part of it that follows the catalog. */
export function useReview(
  { id: shopId, qrSlug }: { id: string; qrSlug: string },
  intent: Intent,
  selection: Selection = { ...NO_NEWS, lines: [] },
): Review {
  const forSlots = { shopId, orderId: intent.order?.id };
  const { page } = useShop(qrSlug);
  const week = shownData(useRead('list_slots', forSlots));
  const obstacles = page ? obstaclesTo(intent, page, week) : [];
  const [known] = useState(selection);
  const language = useLanguage();
  const knownNews = describeNews(known, language);
  const hasAlcohol = intent.wanted?.some((offer) => offer.alcohol) ?? false;
  const age = useAgeQuestion(hasAlcohol);
  // Until the slots are read, the date is all that is known.
  const now = new Date(week?.now ?? `${page?.today ?? ''}T22:00:00Z`);
  const holdOn = lateHoldDayOf(intent, now);
  return {
    obstacles,
    isReady: intent.slot !== null && obstacles.length === 0,
    age,
    lateNews: describeNews(selection, language).filter((sentence) => !knownNews.includes(sentence)),
    contents: { intent, items: page?.items ?? [] },
    now,
    holdOn,
    async stillStands() {
      const [catalog, slots] = await Promise.all([
        readAfresh('get_shop', { qrSlug }),
        readAfresh('list_slots', forSlots),
      ]);
      const items = itemsOf(catalog);
      const gainsAlcohol =
        !hasAlcohol && priceSelection(selection.lines, items).some(({ item }) => item.alcohol);
      return (
        !gainsAlcohol &&
        lateHoldDayOf(intent, new Date(slots.now)) === holdOn &&
        !isOutdated(selection.lines, items) &&
        obstaclesTo(intent, { ...catalog, items }, slots).length === 0
      );
    },
  };
}

/** Stands beside the button that they disable. */
export function Obstacles({ obstacles }: { obstacles: readonly Obstacle[] }): ReactNode {
  const language = useLanguage();
  const sentences = new Set(obstacles.map((obstacle) => describeObstacle(obstacle, language)));
  return sentences.size > 0 && <Notice tone="bad" text={[...sentences].join('\n')} />;
}
