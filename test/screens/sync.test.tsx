import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '../createTestServices';
import { buildEvent } from '../factories/buildEvent';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

const BACKUP_FILE = { content: readFileSync('test/fixtures/snapshot-v1.zip', 'base64') };

async function renderWithServices(
  initialUrl: string,
  configureServices: (services: TestServices) => unknown,
) {
  const services = await createTestServices();
  configureServices(services);
  return renderApp({ services, events: [buildEvent()], initialUrl });
}

async function pickBackupFile(file: typeof BACKUP_FILE | 'tooLarge') {
  const app = await renderWithServices('/sync', ({ sharing }) => sharing.pickFile.mockResolvedValue(file));
  await pressButton('استورد نسخة');
  return app;
}

describe('sync status in Settings', () => {
  it.each<[string, (services: TestServices) => unknown]>([
    ['محفوظة في iCloud، اليوم ٤:٠٠ م', () => {}],
    ['نحدّث نسختك…', ({ cloudStorage }) => (cloudStorage.listSnapshots = () => new Promise(() => {}))],
    ['لا اتصال بالإنترنت', ({ network }) => network.setOnline(false)],
    ['خدمة iCloud متوقفة', ({ cloudStorage }) => (cloudStorage.isAvailable = async () => false)],
    ['امتلأت مساحة مواجيب في iCloud', ({ cloudStorage }) => (cloudStorage.quota = 0)],
    ['ضمن نسخة جوالك الاحتياطية', ({ cloudStorage }) => (cloudStorage.kind = 'deviceBackup')],
  ])('can read "%s"', async (expectedSummary, configureServices) => {
    await renderWithServices('/settings', configureServices);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  it('recovers from a failure on a retry', async () => {
    await renderWithServices('/settings', ({ cloudStorage }) =>
      jest.spyOn(cloudStorage, 'writeSnapshot').mockRejectedValueOnce(new Error('Refused')),
    );

    await pressButton('تعذّر تحديث نسختك');
    await pressButton('حاول مجددًا');

    expect(screen.getByText(/^محفوظة في iCloud/)).toBeOnTheScreen();
  });
});

describe('backup file', () => {
  it('shares a dated zip file', async () => {
    const { services } = await renderApp({ initialUrl: '/sync' });

    await pressButton('صدّر نسخة');

    expect(services.sharing.shareZipFile).toHaveBeenCalledWith({
      name: 'mawajeeb-2027-01-12.zip',
      content: expect.stringMatching(/^UEsD/),
    });
  });

  it('says what an import adds before it merges', async () => {
    const { context } = await pickBackupFile(BACKUP_FILE);

    expect(screen.getByText('دعوتان')).toBeOnTheScreen();
    expect(await context.eventRepository.listEvents()).toHaveLength(1);
  });

  it('merges the file after confirmation', async () => {
    const { context } = await pickBackupFile(BACKUP_FILE);

    await pressButton('استورد');

    expect(await context.eventRepository.listEvents()).toHaveLength(3);
  });

  it.each([
    [/ليس ملف نسخة/, { content: btoa('text') }],
    [/ناقص أو تالف/, { content: BACKUP_FILE.content.slice(0, 400) }],
    [/أكبر من ٥٠ ميغابايت/, 'tooLarge'],
  ] as const)('names the cause %s for a bad file', async (expectedMessage, file) => {
    await pickBackupFile(file);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('delete all data', () => {
  it('stays disabled for another word', async () => {
    await renderApp({ initialUrl: '/delete-all' });

    await enterText('للتأكيد اكتب «حذف»', 'نعم');

    expect(screen.getByRole('button', { name: 'احذف كل شيء' })).toBeDisabled();
  });

  it('leads through onboarding to an empty Home', async () => {
    await renderApp({ events: [buildEvent()], initialUrl: '/settings' });
    await pressButton('حذف كل البيانات');

    await enterText('للتأكيد اكتب «حذف»', ' حَذف ');
    for (const label of ['احذف كل شيء', 'ابدأ', 'تخطَّ', 'تخطَّ']) await pressButton(label);

    expect(screen.getByText('لا توجد دعوات بعد')).toBeVisible();
  });
});
