import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { DirectionView } from './DirectionView';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. The filled button is the safe choice. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <DirectionView style={styles.backdrop}>
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          <View onAccessibilityEscape={onCancel} style={styles.dialog}>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textMuted" isCentered style={styles.message}>
              {message}
            </AppText>
            <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
            <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </View>
        </ScrollView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  message: { marginBottom: SPACING.md },
}));
