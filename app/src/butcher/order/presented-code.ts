import { create } from 'zustand';

/** In memory only: an order's address would leave its code in the browser's history. */
const usePresented = create<{ orderId?: string; pickupCode?: string }>(() => ({}));

/** Call it before opening an order that was found by its code, so that nobody types the code twice. */
export const presentCode = (orderId: string, pickupCode: string): void =>
  usePresented.setState({ orderId, pickupCode });

export const forgetPresentedCode = (): void => usePresented.setState({}, true);

export const usePresentedCode = (orderId: string): string | undefined =>
  usePresented((presented) => (presented.orderId === orderId ? presented.pickupCode : undefined));
