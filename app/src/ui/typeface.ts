import fraunces from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import { loadAsync } from 'expo-font';

export const SERIF = 'Fraunces';

export const loadTypeface = (): Promise<void> => loadAsync({ [SERIF]: fraunces });

/** Phones scale points by the system's text size themselves. */
export const textSize = (points: number, _mostGrowth?: number): number => points;
