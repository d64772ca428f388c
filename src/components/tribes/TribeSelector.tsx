import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTribeSelection } from '@/hooks/tribeHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { COUNTRY_CODES } from '@/lib/api/constants';
import { getTribeName } from '@/lib/tribes/searchTribes';
import { SPACING } from '@/theme/tokens';
import { selectCountry } from '@/workflows/tribes/tribeSelection';

import { ChipGrid } from '../ui/ChipGrid';
import type { FieldProps } from '../ui/Field';
import { InlineMessage } from '../ui/InlineMessage';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';

export function openTribePicker(): void {
  router.navigate('/tribes/select');
}

function CountryField(fieldProps: FieldProps): ReactNode {
  const { t } = useLocalizer();
  const { countryCode } = useTribeSelection();
  const selection = useWorkflow(selectCountry);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('tribes.country')}
        value={t(`tribes.countries.${countryCode}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('tribes.country')} isOpen={isSheetOpen} onClose={closeSheet}>
        <ChipGrid
          label={t('tribes.country')}
          columnCount={2}
          options={COUNTRY_CODES.map((code) => ({ value: code, label: t(`tribes.countries.${code}`) }))}
          value={countryCode}
          onChange={(code) => selection.mutate(code, { onSuccess: closeSheet })}
        />
        {selection.isError && <InlineMessage message={t('errors.changeFailed')} />}
      </Sheet>
    </>
  );
}

export function TribeField(fieldProps: FieldProps): ReactNode {
  const { t, locale } = useLocalizer();
  const { tribe } = useTribeSelection();
  return (
    <PickerField
      {...fieldProps}
      label={t('tribes.tribe')}
      value={tribe && getTribeName(tribe, locale)}
      placeholder={t('tribes.tribePlaceholder')}
      onPress={openTribePicker}
    />
  );
}

export function TribeSelector(): ReactNode {
  return (
    <View style={styles.row}>
      <CountryField isLabelHidden style={styles.field} />
      <TribeField isLabelHidden style={styles.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 140 },
});
