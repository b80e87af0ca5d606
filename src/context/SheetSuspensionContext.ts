import { createContext } from 'react';

/** True while a warning covers the screens. A sheet is a native modal, which would hide that warning. */
export const SheetSuspensionContext = createContext(false);
