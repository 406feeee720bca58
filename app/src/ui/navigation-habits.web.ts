import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useRef, type RefObject } from 'react';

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

// Heard from the start, so as to come before React Navigation's own listener.
let back: Event | undefined;
window.addEventListener('popstate', (event) => void (back = event));

/** The browser's Back closes the sheet and stays on its screen, as Android's does. */
export function useBackToClose(onClose: () => void): void {
  const navigation = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const stopHolding = navigation?.addListener('beforeRemove', (leaving) => {
      // An event has a phase only while it is being handled. Otherwise the app itself is leaving.
      if (!back?.eventPhase) return;
      leaving.preventDefault();
      close();
    });
    const stopFollowing = navigation?.addListener('blur', () => close());
    return () => {
      stopHolding?.();
      stopFollowing?.();
    };
  }, [navigation]);
}

export function useAskBeforeReload(when: boolean): void {
  useEffect(() => {
    if (!when) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);
}
