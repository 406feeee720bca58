import type { photoOperations } from '@butcher/core/contract/photos';
import type { Handlers } from '../http/handlers.ts';

export const photoHandlers: Handlers<typeof photoOperations> = {};
