import { commonText } from '@butcher/core/locales/common';
import type { ReactNode } from 'react';
import { toast, Toaster } from 'sonner';
import { useText } from '../device/language';
import { useTheme } from './theme';
import type { ToastOptions } from './toasts';

export function showToast(text: string, options?: ToastOptions): void {
  toast(text, options);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { target } = useTheme();
  return (
    <>
      {children}
      <Toaster
        theme="dark"
        position="top-center"
        duration={6000}
        customAriaLabel={useText(commonText).alerts}
        toastOptions={{
          style: { fontSize: '1rem' },
          actionButtonStyle: { height: target, padding: '0 16px', fontSize: '1rem' },
        }}
      />
    </>
  );
}
