import { createContext, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme/tokens';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The space kept under a focused input: the footer, then one row of suggestions or an error. */
const KEYBOARD_CLEARANCE = 150;

/** Provides the function that scrolls a view of the form to the top. */
export const FormScrollContext = createContext<((view: View) => void) | null>(null);

interface FormScreenProps extends ScreenHeaderProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A screen with inputs. It keeps the focused input and the footer above the keyboard. */
export function FormScreen({ footer, children, ...headerProps }: FormScreenProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = (view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.lg) }),
    );
  };

  return (
    <Screen>
      <ScreenHeader exitIcon="close" {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
