import { act } from '@testing-library/react-native';

import type { TestServices } from '../createTestServices';
import { INVITATION_TEXT } from '../factories/apiFixtures';
import { flushUpdates } from '../userActions';

export async function shareImages(services: TestServices, texts = [INVITATION_TEXT]) {
  act(() => services.sharing.emitShare({ imageUris: texts.map(services.textRecognizer.createImage) }));
  await flushUpdates();
}
