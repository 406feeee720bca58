import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { navigator } from '../navigation/navigator';
import { lendPageKeys } from './page-keys.web';
import { leaveRepeatedSteps } from './repeated-steps.web';

/** Gives the focus to a new screen's title and, on the way back, to the button that led away. */
export function useArrivalFocus(titleRef: RefObject<HTMLElement | null>): void {
  const lastButton = useRef<HTMLButtonElement>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = titleRef.current?.closest('main');
      if (!screen) return;
      const { activeElement, body } = document;
      // A tab that was just chosen, or a field that asked for the focus, keeps it.
      if (activeElement === body || !activeElement?.getClientRects().length) {
        const target = lastButton.current?.isConnected ? lastButton.current : screen.querySelector('h1');
        target?.focus({ preventScroll: true });
      }
      const remember = ({ target }: Event): void => {
        lastButton.current = target instanceof HTMLButtonElement ? target : null;
      };
      screen.addEventListener('focusin', remember);
      return () => screen.removeEventListener('focusin', remember);
    }, [titleRef]),
  );
}

/** How to close what is open over a screen, the topmost last: a search, then each sheet. */
const layers: (() => void)[] = [];
let hasStep = false;

/**
 * React Navigation gives the browser a step for each entry of a navigator's `history`, as it does for an open
 * drawer. While layers are open they share one such step, so Back has one to take even on a first page.
 */
function matchHistory(): void {
  const state = navigator.getRootState();
  hasStep = layers.length > 0;
  if (state && hasStep !== (state.history !== undefined))
    navigator.resetRoot({
      ...state,
      history: hasStep ? [...state.routes.map(({ key }) => key), 'layer'] : undefined,
    });
}

/** After any navigation of the same moment, and after one sheet has given way to another. */
const matchHistorySoon = (): void => void setTimeout(matchHistory);

navigator.addListener('state', () => {
  if (hasStep && !navigator.getRootState()?.history) {
    hasStep = false;
    layers.at(-1)?.();
  }
  matchHistorySoon();
});

leaveRepeatedSteps();
lendPageKeys();

function addLayer(close: () => void): () => void {
  layers.push(close);
  matchHistorySoon();
  return () => {
    layers.splice(layers.indexOf(close), 1);
    matchHistorySoon();
  };
}

/** The browser's Back closes the sheet and stays on its screen, as Android's does. `onBack` may ask first. */
export function useBackToClose(onClose: () => void, onBack = onClose): void {
  const navigation = use(NavigationContext);
  const goBack = useEffectEvent(onBack);
  const leaveScreen = useEffectEvent(onClose);
  useEffect(() => {
    const removeLayer = addLayer(() => goBack());
    const stopFollowing = navigation?.addListener('blur', () => leaveScreen());
    return () => {
      stopFollowing?.();
      removeLayer();
    };
  }, [navigation]);
}

export function useBackToEnd(when: boolean, onEnd: () => void): void {
  useFocusEffect(useCallback(() => (when ? addLayer(onEnd) : undefined), [when, onEnd]));
}

let unsavedForms = 0;

function askBeforeReload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  unsavedForms++;
  return () => {
    window.removeEventListener('beforeunload', ask);
    unsavedForms--;
  };
}

export function useAskBeforeReload(when: boolean): void {
  useEffect(() => (when ? askBeforeReload() : undefined), [when]);
}

/** A hidden form's effects stop. This goes on asking for those that were asking as they were set aside. */
export function useAskForFormsSetAside(isAside: boolean): void {
  useLayoutEffect(() => (isAside && unsavedForms > 0 ? askBeforeReload() : undefined), [isAside]);
}
