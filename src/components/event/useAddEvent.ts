import { createContext, use } from 'react';

export const AddEventContext = createContext<(() => void) | null>(null);

/** Returns the function that opens the add sheet. */
export function useAddEvent(): () => void {
  const openAddSheet = use(AddEventContext);
  if (!openAddSheet) throw new Error('useAddEvent was called outside AddEventProvider');
  return openAddSheet;
}
