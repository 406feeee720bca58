import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export function useArrivalFocus(_titleRef: RefObject<ComponentRef<typeof View> | null>): void {
  // A phone's screen reader moves to each new screen by itself.
}

export function useBackToClose(_onClose: () => void, _onBack?: () => void): void {
  // Android's Back goes to the open sheet by itself, and iOS has none.
}

export function useAskBeforeReload(_when: boolean): void {
  // Only a browser reloads.
}

export function useAskForFormsSetAside(_isAside: boolean): void {
  // Only a browser reloads.
}
