import type { Message } from '@butcher/core/contract/chat';
import type { Selectable } from 'kysely';
import type { Messages } from '../platform/db/schema.generated.ts';
import { parisMoment } from '../platform/time/paris.ts';

export const MESSAGE_COLUMNS = ['id', 'senderId', 'side', 'body', 'imageUrl', 'createdAt', 'readAt'] as const;

export const messageOf = (row: Pick<Selectable<Messages>, keyof Message>): Message => ({
  ...row,
  createdAt: parisMoment(row.createdAt),
  readAt: row.readAt?.toISOString() ?? null,
});
