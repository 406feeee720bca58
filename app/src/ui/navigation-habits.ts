import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves to each new screen by itself. */
export function useArrivalFocus(_header: RefObject<ComponentRef<typeof View> | null>): void {}

/** Android's Back goes to the open sheet by itself, and iOS has none. */
export function useBackToClose(_onClose: () => void): void {}

/** Only a browser reloads. */
export function useAskBeforeReload(_when: boolean): void {}
