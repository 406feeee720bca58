import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { loadAllOnDemand } from '../navigation/screens';

// Before the first render, or it may be too late.
void preventAutoHideAsync();

/** A phone holds all its code already, so that no screen need open on a spinner. */
export const loadBehindSplash = loadAllOnDemand;

export const hideSplash = (): void => hide();
