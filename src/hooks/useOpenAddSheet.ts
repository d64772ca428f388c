import { createContext, use } from 'react';

export const AddSheetContext = createContext<(() => void) | null>(null);

/** Returns the function that opens the add sheet. */
export function useOpenAddSheet(): () => void {
  const openAddSheet = use(AddSheetContext);
  if (!openAddSheet) throw new Error('useOpenAddSheet was called outside AddSheetProvider');
  return openAddSheet;
}
