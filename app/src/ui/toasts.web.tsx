import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import type { ToastOptions } from './toasts';
import type { Toast } from './WebToaster';

const useToasts = create<{ Toaster?: ComponentType<{ latest: Toast }>; latest?: Toast }>(() => ({}));

/** The library comes behind the first screen, while there is still a network. Failing that, each toast tries again. */
function fetchToaster(): void {
  import('./WebToaster')
    .then(({ WebToaster }) => useToasts.setState({ Toaster: WebToaster }))
    .catch(() => undefined);
}

export function showToast(text: string, options?: ToastOptions): void {
  useToasts.setState({ latest: { text, options } });
  fetchToaster();
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { Toaster, latest } = useToasts();
  useEffect(() => fetchToaster(), []);
  return (
    <>
      {children}
      {Toaster && latest && <Toaster latest={latest} />}
    </>
  );
}
