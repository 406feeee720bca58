import { Side } from '@butcher/core/contract/fields';
import * as v from 'valibot';
import { createOutbox, type Queued } from '../../api/outbox';

const Written = v.object({
  id: v.string(),
  orderId: v.string(),
  side: Side,
  body: v.string(),
  imageUrl: v.nullable(v.string()),
});
export type Outgoing = Queued<v.InferOutput<typeof Written>>;

/** The messages that the server does not have yet. `OutboxSender` takes it from there. */
export const {
  useQueued: useOutbox,
  enqueue,
  setRefusal,
  dequeue,
  deliver,
} = createOutbox('outbox', Written);
