import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { buildSearchKey } from '@/lib/text/search';
import { deleteAllData } from '@/workflows/deleteAllData';

const CONSEQUENCES = [
  { name: 'phone', icon: Smartphone, tone: 'danger' },
  { name: 'cloud', icon: CloudOff, tone: 'danger' },
  { name: 'submissions', icon: UsersRound, tone: 'accent' },
] as const;

export default function DeleteAllScreen(): ReactNode {
  const { t } = useLocalizer();
  const deletion = useWorkflow(deleteAllData);
  const [typedWord, setTypedWord] = useState('');
  const confirmationWord = t('deleteAll.confirmationWord');
  const isConfirmed = buildSearchKey([typedWord]) === buildSearchKey([confirmationWord]);

  const handleDelete = (): void => {
    Keyboard.dismiss();
    deletion.mutate(undefined, { onSuccess: () => router.dismissTo('/') });
  };

  const footer = (
    <>
      {deletion.isError && <Banner tone="danger" message={t('deleteAll.failed')} />}
      <Button
        label={t('deleteAll.confirm')}
        icon={Trash}
        variant="danger"
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={handleDelete}
      />
    </>
  );

  return (
    <FormScreen title={t('deleteAll.title')} exitIcon="back" footer={footer}>
      <AppText color="textMuted">{t('deleteAll.warning')}</AppText>
      <Panel>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deleteAll.${name}.title`)}
            subtitle={t(`deleteAll.${name}.message`)}
          />
        ))}
      </Panel>
      <TextField
        label={t('deleteAll.prompt', { word: confirmationWord })}
        value={typedWord}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedWord}
      />
    </FormScreen>
  );
}
