import { lazy, type ComponentType } from 'react';
import { checkDeployment, reloadIfReplaced } from '../api/release';
import type { ScreenName, ScreenProps } from './routes';

export type Screens = {
  [Name in ScreenName]: ComponentType<[ScreenProps<Name>] extends [never] ? object : ScreenProps<Name>>;
};

/** A component whose code a browser fetches only when it is first shown. */
export const onDemand = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> =>
  lazy(async () => {
    try {
      return { default: await load() };
    } catch (error) {
      // A deployment takes the earlier build's scripts away. The spinner then stays until the page reloads.
      if (await checkDeployment()) return new Promise<never>(reloadIfReplaced);
      throw error;
    }
  });
