import type { accountOperations } from '@butcher/core/contract/account';
import type { Handlers } from '../http/handlers.ts';

export const accountHandlers: Handlers<typeof accountOperations> = {};
