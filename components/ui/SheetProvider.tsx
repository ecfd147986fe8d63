import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Column } from './Stack';

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/**
 * Renders sheets above `children`, and hides `children` from screen readers while one is open.
 * `accessibilityViewIsModal` on the sheet would hide only its siblings, and only on iOS.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        isFlexible
        // Otherwise the props below toggle view flattening, which reparents the native screens.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
