import type { placeOperations } from '@butcher/core/contract/places';
import type { Handlers } from '../platform/http/handlers.ts';
import { findPlaces, loadTowns, type Towns } from './towns.ts';

let towns: Promise<Towns> | undefined;

export const placeHandlers: Handlers<typeof placeOperations> = {
  find_places: async ({ query }) => ({ places: findPlaces(await (towns ??= loadTowns()), query) }),
};
