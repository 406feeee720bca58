import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast, Toaster } from 'sonner-native';
import { useTheme } from './theme';

export interface ToastOptions {
  description?: string;
  action?: { label: string; onClick: () => void };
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
        duration={6000}
        toastOptions={{ style: { backgroundColor: colors.ink }, titleStyle: text, descriptionStyle: text }}
      />
    </GestureHandlerRootView>
  );
}
