import { Portal, PortalProvider } from '@gorhom/portal';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onChange(index: number): void;
  onDismiss(): void;
  children: ReactNode;
}

/** Unlike the library's own mock, this renders its children only while it is presented. */
export function BottomSheetModal({ ref, onChange, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => {
      setIsPresented(true);
      onChange(0);
    },
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
