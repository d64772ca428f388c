import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { TIMING_CONFIG } from './animation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OpenSheetEffects } from './SheetProvider';

/** The library's default labels are in English; the close button serves screen readers instead. */
const NO_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...NO_ACCESSIBILITY_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background(): ReactNode {
  return <View style={useStyles().background} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose(): void;
  /** Called when the sheet has left the screen. Navigate or open a system picker here. */
  onDismissed?(): void;
  /** Mounted only while the sheet is on the screen, outside the React contexts of the screen. */
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, onDismissed, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasFinishedOpening, setHasFinishedOpening] = useState(false);

  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [isOpen]);

  // The library loses a dismiss() during the opening animation, and one on a closed sheet blocks the next opening.
  useEffect(() => {
    if (!isOpen && hasFinishedOpening) modalRef.current?.dismiss();
  }, [isOpen, hasFinishedOpening]);

  const handleDismiss = (): void => {
    setHasFinishedOpening(false);
    onClose();
    onDismissed?.();
  };

  return (
    <>
      {isOpen && <OpenSheetEffects onClose={onClose} />}
      <BottomSheetModal
        ref={modalRef}
        {...NO_ACCESSIBILITY_PROPS}
        stackBehavior="push"
        topInset={insets.top + SPACING.lg}
        animationConfigs={TIMING_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={(index) => setHasFinishedOpening(index >= 0)}
        onDismiss={handleDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handleIndicator: { width: 36, height: 4, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.xs },
  title: { flex: 1 },
}));
