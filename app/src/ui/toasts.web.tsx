import { lazy, type ReactNode } from 'react';
import { create } from 'zustand';
import { Background } from './Background';
import type { ToastOptions } from './toasts';
import type { Toast } from './WebToaster';

// Most visits see no toast, so the library waits for the first one.
const WebToaster = lazy(async () => ({ default: (await import('./WebToaster')).WebToaster }));

const useLatest = create<{ latest?: Toast }>(() => ({}));

export function showToast(text: string, options?: ToastOptions): void {
  useLatest.setState({ latest: { text, options } });
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { latest } = useLatest();
  return (
    <>
      {children}
      <Background>{latest && <WebToaster latest={latest} />}</Background>
    </>
  );
}
