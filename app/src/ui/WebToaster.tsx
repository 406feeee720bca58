import { basicText } from '@butcher/core/locales/common/basics';
import { useEffect, type ReactNode } from 'react';
import { toast, Toaster } from 'sonner';
import { useText } from '../device/language';
import { THEMES, useTheme } from './theme';
import type { ToastOptions } from './toasts';

export interface Toast {
  text: string;
  options: ToastOptions | undefined;
}

export function WebToaster({ latest }: { latest: Toast }): ReactNode {
  const { colors } = useTheme();
  useEffect(() => void toast(latest.text, latest.options), [latest]);
  return (
    <Toaster
      theme="dark"
      position="top-center"
      duration={6000}
      customAriaLabel={useText(basicText).alerts}
      toastOptions={{
        // Taps go through to the screen underneath.
        style: {
          fontSize: '1rem',
          pointerEvents: 'none',
          background: THEMES.light.customer.colors.ink,
          borderColor: colors.outline,
        },
      }}
    />
  );
}
