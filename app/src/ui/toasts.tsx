import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { useTheme } from './theme';

/** The library's own overlay hides the whole app from VoiceOver while a toast shows. */
const Overlay = ({ children }: { children: ReactNode }): ReactNode => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>
);

export interface ToastOptions {
  description?: string;
}

export function showToast(text: string, options?: ToastOptions): void {
  toast(text, options);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const text = { color: colors.paper, fontSize: 17 };
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster
        ToasterOverlayWrapper={Platform.OS === 'ios' ? Overlay : undefined}
        duration={6000}
        toastOptions={{ style: { backgroundColor: colors.ink }, titleStyle: text, descriptionStyle: text }}
      />
    </GestureHandlerRootView>
  );
}
