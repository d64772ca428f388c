import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type TextVariant } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { ScreenContent } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { TabScreen } from '../ui/TabScreen';

interface OnboardingStepProps {
  header: ReactNode;
  illustration: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  header,
  illustration,
  title,
  titleVariant = 'title',
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  return (
    <TabScreen>
      <ScreenContent tabIndex={0} contentContainerStyle={styles.content}>
        {header}
        <View style={styles.body}>
          {illustration}
          <View style={styles.text}>
            <AppText variant={titleVariant} role="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textMuted" isCentered>
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScreenContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  text: { maxWidth: 320, alignSelf: 'center', gap: SPACING.xs },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
