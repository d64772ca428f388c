import { Platform } from 'react-native';

import { textRecognitionModule } from './textRecognitionModule';

/** Keeps an existing directory out of iCloud backups. On Android the manifest's backup rules do this. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  if (Platform.OS === 'ios') await textRecognitionModule.excludeFromBackup(directoryUri);
}
