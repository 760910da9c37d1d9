import { createContext } from 'react';

/** True while the screens are hidden. A modal draws above everything, so it must hide itself. */
export const Covered = createContext(false);
