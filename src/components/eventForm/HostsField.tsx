import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventFormField } from '@/hooks/useEventForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { appendHost } from '@/lib/event/EventFormValues';

import { AppTextInput } from '../ui/AppTextInput';
import { Field, useFieldBoxStyle } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';

export function HostsField(): ReactNode {
  const { t } = useLocalizer();
  const { value: hosts, setValue: setHosts, confirmValue, fieldProps } = useEventFormField('hosts');
  const { value: pendingHost, setValue: setPendingHost } = useEventFormField('pendingHost');
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(fieldProps, isFocused);

  const confirmHost = (): void => {
    setHosts(appendHost(hosts, pendingHost));
    setPendingHost('');
  };

  const handleBlur = (): void => {
    setIsFocused(false);
    confirmValue();
  };

  return (
    <Field {...fieldProps} label={t('form.hosts')}>
      <View style={[boxStyle, styles.box]}>
        {hosts.map((host) => (
          <Tag
            key={host}
            text={host}
            icon={X}
            accessibilityLabel={t('form.removeHost', { name: host })}
            onPress={() => setHosts(hosts.filter((other) => other !== host))}
          />
        ))}
        <View style={styles.inputRow}>
          <AppTextInput
            aria-label={t('form.hosts')}
            placeholder={t('form.hostPlaceholder')}
            value={pendingHost}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={pendingHost === '' ? 'blurAndSubmit' : 'submit'}
            onChangeText={setPendingHost}
            onSubmitEditing={confirmHost}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
          />
          {pendingHost !== '' && (
            <IconButton icon={Plus} label={t('form.confirmHost')} variant="plain" onPress={confirmHost} />
          )}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap' },
  inputRow: { flexGrow: 1, flexBasis: 140, flexDirection: 'row', alignItems: 'center' },
});
