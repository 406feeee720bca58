import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tick under the finger. Many tablets have no motor for it. */
export const tick = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
