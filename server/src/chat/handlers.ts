import type { chatOperations } from '@butcher/core/contract/chat';
import type { Handlers } from '../http/handlers.ts';

export const chatHandlers: Handlers<typeof chatOperations> = {};
