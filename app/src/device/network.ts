import { addEventListener, configure } from '@react-native-community/netinfo';

// Only our own server's answer counts. Left alone, the library would call Google from every iPhone.
configure({ reachabilityShouldRun: () => false });

/** Tells when the device loses, finds or changes its network, until the function returned is called. */
export const onNetworkChange = (listener: (isCut: boolean) => void): (() => void) =>
  addEventListener(({ isConnected }) => listener(isConnected === false));
