import { Platform } from 'react-native';

import { excludeFromBackup } from './excludeFromBackup';
import { textRecognitionModule } from './textRecognitionModule';

jest.mock('./textRecognitionModule');

it('passes the directory to the native module on iOS only', async () => {
  await excludeFromBackup('file:///documents/images/');

  expect(jest.mocked(textRecognitionModule.excludeFromBackup).mock.calls).toEqual(
    Platform.select({ ios: [['file:///documents/images/']], android: [] }),
  );
});
