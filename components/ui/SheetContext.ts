import { createContext } from 'react';

/** True inside a bottom sheet, whose text inputs must report their focus to it. */
export const SheetContext = createContext(false);
