import { lazy, type ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './routes';

export type Screens = {
  [Name in ScreenName]: ComponentType<[ScreenProps<Name>] extends [never] ? object : ScreenProps<Name>>;
};

/** A component whose code a browser fetches only when it is first shown. */
export const onDemand = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> => lazy(async () => ({ default: await load() }));
