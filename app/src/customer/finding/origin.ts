import type { Position } from '@butcher/core/contract/shops';
import { AppState } from 'react-native';
import * as v from 'valibot';
import { queryClient } from '../../api/cache';
import { refresh } from '../../api/refresh';
import { locateDevice, type Asking } from '../../device/location';
import { createStoredState, personalKey } from '../../device/stored-state';

const Origin = v.object({
  /** Where distances are counted from. Without it, shops are listed by name. */
  position: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
  /** The town that was chosen, or null when the position is the device's. */
  town: v.nullable(v.string()),
  /** What was typed and not found. It is forgotten at the next start. */
  unknownPlace: v.pipe(
    v.unknown(),
    v.transform((): string | null => null),
  ),
});
type Origin = v.InferOutput<typeof Origin>;

const NOWHERE: Origin = { position: null, town: null, unknownPlace: null };

export const useOrigin = createStoredState(personalKey('origin'), Origin, NOWHERE);

/** The origin is left out, so that the last list shows offline wherever the device has moved since. */
export const SHOP_LIST_KEY = ['list_shops'];

function startFrom(origin: Partial<Origin>): void {
  useOrigin.setState({ ...NOWHERE, ...origin });
  void queryClient.resetQueries({ queryKey: SHOP_LIST_KEY });
}

export const startFromTown = ({ name, lat, lng }: Position & { name: string }): void =>
  startFrom({ town: name, position: { lat, lng } });

export const startFromDevice = (position: Position): void => startFrom({ position });

export const startFromUnknownPlace = (unknownPlace: string): void => startFrom({ unknownPlace });

function followsDevice(): boolean {
  const { town, unknownPlace } = useOrigin.getState();
  return town === null && unknownPlace === null;
}

async function catchUpWithDevice(asking: Asking): Promise<void> {
  await useOrigin.restored;
  if (!followsDevice()) return;
  const position = await locateDevice(asking);
  // Some browsers forget a permission between two uses. That is no refusal.
  if (!position && asking === 'nothing') return;
  const former = useOrigin.getState().position;
  // A town may have been typed while the prompt was waiting for its answer.
  if (!followsDevice() || (position?.lat === former?.lat && position?.lng === former?.lng)) return;
  useOrigin.setState({ position });
  refresh(({ queryKey }) => queryKey[0] === SHOP_LIST_KEY[0]);
}

/** Unless a town was typed, moves the origin to the device: now, and on each return to the app. */
export function followDevice(): () => void {
  void catchUpWithDevice('permission');
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void catchUpWithDevice('nothing');
  });
  return () => returns.remove();
}
