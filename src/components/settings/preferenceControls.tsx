import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreference } from '@/hooks/usePreference';
import { useWorkflow } from '@/hooks/useWorkflow';
import { APPEARANCES, type Preferences } from '@/lib/settings/Preferences';
import { formatDigits, NUMERAL_STYLES } from '@/lib/text/digits';
import { SPACING } from '@/theme/tokens';
import { updatePreferences } from '@/workflows/updatePreferences';

import { InlineMessage } from '../ui/InlineMessage';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';

/** Each language is named in itself, so that a user who cannot read the current one can find theirs. */
const LANGUAGE_SEGMENTS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

const NUMERAL_SEGMENTS = NUMERAL_STYLES.map((value) => ({ value, label: formatDigits(123, value) }));

type ChoiceName = 'locale' | 'numerals' | 'appearance';

interface PreferenceControlProps<Name extends ChoiceName> {
  name: Name;
  segments: readonly Segment<NonNullable<Preferences[Name]>>[];
  value: NonNullable<Preferences[Name]>;
}

function PreferenceControl<Name extends ChoiceName>({
  name,
  segments,
  value,
}: PreferenceControlProps<Name>): ReactNode {
  const { t } = useLocalizer();
  const { mutate: savePreferences, isError } = useWorkflow(updatePreferences);

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t(`settings.${name as ChoiceName}`)}
        segments={segments}
        value={value}
        onChange={(nextValue) => savePreferences({ [name]: nextValue })}
      />
      {isError && <InlineMessage message={t('errors.changeFailed')} />}
    </View>
  );
}

export function LanguageControl(): ReactNode {
  return <PreferenceControl name="locale" segments={LANGUAGE_SEGMENTS} value={useLocalizer().locale} />;
}

export function NumeralsControl(): ReactNode {
  return <PreferenceControl name="numerals" segments={NUMERAL_SEGMENTS} value={useLocalizer().numerals} />;
}

export function AppearanceControl(): ReactNode {
  const { t } = useLocalizer();
  const appearance = usePreference('appearance');
  const segments = APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }));
  return <PreferenceControl name="appearance" segments={segments} value={appearance} />;
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
