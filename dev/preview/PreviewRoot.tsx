import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppRoot } from '@/AppRoot';

import { DevControls } from './controls/DevControls';
import type { Preview } from './createPreview';

export function PreviewRoot({ preview }: { preview: Preview }): ReactNode {
  const locale = useStore(preview.context.preferencesStore, (preferences) => preferences.locale);
  // react-native-web resolves start and end from the `dir` prop, which React Native's types do not have.
  const directionProps = { lang: locale, dir: locale === 'ar' ? 'rtl' : 'ltr' };

  return (
    <div className="preview">
      <main className="preview-phone">
        <View {...directionProps} style={styles.app}>
          <AppRoot context={preview.context} />
        </View>
      </main>
      <DevControls preview={preview} />
    </div>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
