import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentRef, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

export function useArrivalFocus(_titleRef: RefObject<ComponentRef<typeof View> | null>): void {
  // A phone's screen reader moves to each new screen by itself.
}

export function useBackToClose(_onClose: () => void, _onBack?: () => void): void {
  // Android's Back goes to the open sheet by itself, and iOS has none.
}

/** Android's Back ends something on a screen, such as a search, before it leaves. `onEnd` must be stable. */
export function useBackToEnd(when: boolean, onEnd: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!when) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onEnd();
        return true;
      });
      return () => listener.remove();
    }, [when, onEnd]),
  );
}

export function useAskBeforeReload(_when: boolean): void {
  // Only a browser reloads.
}

export function useAskForFormsSetAside(_isAside: boolean): void {
  // Only a browser reloads.
}
