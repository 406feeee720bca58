import { createContext } from 'react';

/** True on a screen that waits for its account. A sheet stands outside its screen, and has to leave by itself. */
export const SetAside = createContext(false);
