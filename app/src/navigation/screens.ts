import { createElement, lazy, type ReactNode, type ComponentType } from 'react';
import { checkDeployment, reloadIfReplaced } from '../api/release';
import type { ScreenName, ScreenProps } from './routes';

export type Screens = {
  [Name in ScreenName]: ComponentType<[ScreenProps<Name>] extends [never] ? object : ScreenProps<Name>>;
};

const loaders: (() => Promise<unknown>)[] = [];

/** Loads every `onDemand` component ahead of the first render. One that fails does so again where it is shown. */
export const loadAllOnDemand = (): Promise<unknown> => Promise.allSettled(loaders.map((load) => load()));

/** A component whose code a browser fetches only when it is first shown. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let component: ComponentType<Props> = lazy(async () => {
    try {
      return { default: await load() };
    } catch (error) {
      // A deployment takes the earlier build's scripts away. The spinner then stays until the page reloads.
      if (await checkDeployment()) return new Promise<never>(reloadIfReplaced);
      throw error;
    }
  });
  // `lazy` would suspend once even for code that is there.
  loaders.push(async () => (component = await load()));
  return function OnDemand(props: Props): ReactNode {
    return createElement(component, props);
  };
}
