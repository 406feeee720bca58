import { Tick } from '@butcher/core/contract/cutting';
import * as v from 'valibot';
import { createOutbox, type Queued } from '../../api/outbox';

/** Each tap has its own id, so that a late reply never takes a newer one out of the queue. */
const Tap = v.object({ id: v.string(), tick: Tick });
export type UnsentTick = Queued<v.InferOutput<typeof Tap>>;

/** Ticks and unticks, until the server has them. `TickSender` takes it from there. */
export const { useQueued: useUnsentTicks, enqueue, dequeue, deliver } = createOutbox('outbox-ticks', Tap);
