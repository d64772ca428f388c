import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceSharingService } from './createDeviceSharingService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createDeviceSharingService();

async function shareBackup() {
  await sharing.shareZipFile({ name: 'backup.zip', content: btoa('zip bytes') });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('createDeviceSharingService', () => {
  it('shares a file that holds the decoded bytes', async () => {
    expect(await (await shareBackup()).text()).toBe('zip bytes');
  });

  it('deletes its copy of a shared file', async () => {
    const file = await shareBackup();

    await sharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });

  it.each([
    [9, { content: btoa('zip bytes') }],
    [8, 'tooLarge'],
  ])('with a limit of %i bytes reads a 9-byte file as %j', async (maxByteCount, expectedResult) => {
    const file = new File(Paths.cache, 'picked.zip');
    file.write('zip bytes');
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: file.uri }] } as never);

    expect(await sharing.pickFile(maxByteCount)).toEqual(expectedResult);
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await sharing.pickFile(9)).toBe('cancelled');
  });
});
