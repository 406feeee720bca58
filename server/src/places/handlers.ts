import type { placeOperations } from '@butcher/core/contract/places';
import type { Handlers } from '../http/handlers.ts';

export const placeHandlers: Handlers<typeof placeOperations> = {};
