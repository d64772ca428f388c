import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppRoot } from '@/AppRoot';

import { DataControls } from './controls/DataControls';
import { NotificationControls } from './controls/NotificationControls';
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
      <aside className="preview-controls" lang="en">
        <h1>Dev controls</h1>
        <DataControls preview={preview} />
        <NotificationControls preview={preview} />
      </aside>
    </div>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
