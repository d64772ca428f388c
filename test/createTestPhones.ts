import { createTestContext, type TestContext } from './createTestServices';
import { TEST_NOW } from './testTime';

/** Freezes the clock and the debounced sync. JSZip needs the real `setImmediate`. */
export function freezeSyncTimers() {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['setImmediate', 'nextTick'] });
}

/** Returns `count` phones that share one cloud account. */
export async function createTestPhones(count: number) {
  const phones = await Promise.all(Array.from({ length: count }, () => createTestContext()));
  for (const phone of phones) phone.services.cloudStorage.files = phones[0].services.cloudStorage.files;
  return phones;
}

export async function listSubjectNames({ eventRepository }: TestContext) {
  return (await eventRepository.listEvents()).map(({ subjectName }) => subjectName).sort();
}
