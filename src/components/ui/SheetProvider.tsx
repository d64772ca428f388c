import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Mounted while a sheet is open. It counts the sheet, and closes it if a share or a link opens another screen. */
export function OpenSheetEffects({ onClose }: { onClose(): void }): null {
  const setSheetCount = use(SetSheetCountContext);
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  useEffect(() => {
    if (pathname !== initialPathname) closeSheet();
  }, [pathname, initialPathname]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
