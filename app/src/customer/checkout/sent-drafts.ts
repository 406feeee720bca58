import type { ApiError } from '@butcher/core/contract/errors';
import type { InputOf, OutputOf } from '@butcher/core/contract/operations';
import type { Order } from '@butcher/core/contract/orders';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { call } from '../../api/call';
import { rememberOrder } from '../../api/orders';
import { createStoredState, personalKey } from '../../device/stored-state';

const ASK_EVERY_MS = 5000;
/** A bank's challenge is given up after half an hour. Later, nothing can come of a draft. */
const FOLLOWED_FOR_MS = 3_600_000;

const SentDraft = v.nullable(v.object({ shopId: v.string(), draftId: v.string(), sentAt: v.number() }));
type SentDraft = NonNullable<v.InferOutput<typeof SentDraft>>;
type Sender = 'create_order' | 'create_request';

/** The basket and the request that were last sent, unless they are known to have become orders. */
const useSentDrafts = createStoredState(
  personalKey('sent-drafts'),
  v.object({ create_order: SentDraft, create_request: SentDraft }),
  { create_order: null, create_request: null },
);
const forget = (sender: Sender): void => useSentDrafts.setState({ [sender]: null });

/** Nothing is asked about a draft while its own call may still answer. */
const useDraftUnderWay = create<SentDraft | null>(() => null);

/** Notes the draft on the device before it leaves, so that a lost answer can be asked for, after a restart too. */
export async function sendDraft<Name extends Sender>(
  sender: Name,
  input: InputOf<Name>,
): Promise<OutputOf<Name>> {
  const draft = { shopId: input.shopId, draftId: input.draftId, sentAt: Date.now() };
  const end = (): void => useDraftUnderWay.setState((latest) => (latest === draft ? null : latest), true);
  useDraftUnderWay.setState(draft, true);
  useSentDrafts.setState({ [sender]: draft });
  try {
    const answer = await call(sender, input);
    if (!('actionUrl' in answer)) forget(sender);
    end();
    return answer;
  } catch (error) {
    // Whoever has just failed to answer is given a moment.
    setTimeout(end, (error as ApiError).temporary ? ASK_EVERY_MS : 0);
    throw error;
  }
}

/** Finds out what became of the draft that was last sent. `onPlaced` is called once, wherever this is used. */
export function useSentDraft(
  sender: Sender,
  onPlaced: (order: Order, draft: SentDraft) => void,
): (SentDraft & { status: 'unknown' | OutputOf<'get_checkout'>['status'] }) | null {
  const draft = useSentDrafts((drafts) => drafts[sender]);
  const { data: outcome, isPending } = useQuery({
    queryKey: ['get_checkout', draft],
    queryFn: draft ? () => call('get_checkout', draft) : skipToken,
    enabled: useDraftUnderWay() === null,
    refetchInterval: ({ state }) => state.data?.status !== 'none' && ASK_EVERY_MS,
    meta: { live: true },
  });
  const settle = useEffectEvent(onPlaced);
  useEffect(() => {
    if (!draft || useSentDrafts.getState()[sender] !== draft) return;
    if (outcome?.status === 'placed') {
      forget(sender);
      rememberOrder(outcome.order, 'customer');
      settle(outcome.order, draft);
    } else if (outcome?.status === 'none' && Date.now() - draft.sentAt > FOLLOWED_FOR_MS) forget(sender);
  }, [sender, draft, outcome]);
  // If asking fails too, sending the draft again is still safe: it makes one order at most.
  return draft && { ...draft, status: isPending ? 'unknown' : (outcome?.status ?? 'none') };
}
