import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button, type ButtonProps } from './Button';

interface CopyButtonProps extends Pick<ButtonProps, 'label' | 'style'> {
  text: string;
}

export function CopyButton({ label, text, style }: CopyButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  const copyText = async (): Promise<void> => {
    if (await setStringAsync(text)) setCopiedText(text);
  };

  return (
    <Button
      label={isCopied ? t('common.copied') : label}
      icon={isCopied ? Check : Copy}
      variant="secondary"
      isSmall
      onPress={copyText}
      style={style}
    />
  );
}
