import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { TextField } from '@/components/ui/TextField';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { MAX_RAW_TEXT_LENGTH } from '@/lib/event/Event';
import { collapseWhitespace } from '@/lib/text/collapseWhitespace';
import { startCapture } from '@/workflows/capture/startCapture';

type PasteError = 'empty' | 'tooLong' | 'clipboardEmpty' | 'saveFailed';

function validateText(text: string): PasteError | null {
  if (text.length > MAX_RAW_TEXT_LENGTH) return 'tooLong';
  return collapseWhitespace(text) === '' ? 'empty' : null;
}

export default function PasteScreen(): ReactNode {
  const { t } = useLocalizer();
  const capture = useWorkflow(startCapture);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'editing' | 'saving' | PasteError>('editing');
  const hasError = status !== 'editing' && status !== 'saving';

  const changeText = (nextText: string): void => {
    setText(nextText);
    setStatus('editing');
  };

  const pasteFromClipboard = async (): Promise<void> => {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText === '') setStatus('clipboardEmpty');
    else changeText(clipboardText);
  };

  const handleContinue = useExclusiveAction(async () => {
    const error = validateText(text);
    setStatus(error ?? 'saving');
    if (error) return;
    await capture.mutateAsync({ source: 'import', text }).then(
      (draftId) => router.replace(`/review/${draftId}`),
      () => setStatus('saveFailed'),
    );
  });

  return (
    <FormScreen
      title={t('capture.methods.paste.title')}
      footer={<Button label={t('common.continue')} isBusy={status === 'saving'} onPress={handleContinue} />}
    >
      <TextField
        label={t('review.rawText')}
        placeholder={t('paste.placeholder')}
        value={text}
        error={hasError ? t(`paste.errors.${status}`, { maxLength: MAX_RAW_TEXT_LENGTH }) : undefined}
        multiline
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      {text === '' && (
        <Button
          label={t('paste.fromClipboard')}
          icon={ClipboardPaste}
          variant="secondary"
          onPress={pasteFromClipboard}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t('paste.privacy')}
      </AppText>
      <LeaveGuard isActive={text !== '' && status !== 'saving'} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
