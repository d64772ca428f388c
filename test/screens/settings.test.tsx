import { screen } from '@testing-library/react-native';

import { THEMES } from '@/theme/tokens';

import { createTestServices } from '../createTestServices';
import { buildEvent } from '../factories/buildEvent';
import { getScheduledTimes } from '../getScheduledTimes';
import { renderApp, type RenderAppOptions } from '../renderApp';
import { pressButton, pressControl, selectOption } from '../userActions';
import { chooseDate, enterGroomName, saveForm } from './eventFormActions';

const renderSettings = (options?: RenderAppOptions) => renderApp({ ...options, initialUrl: '/settings' });

async function renderSettingsWithPhotoPermission(permission: 'granted' | 'denied') {
  const services = await createTestServices();
  services.photoLibrary.store.setState({ permission });
  return renderSettings({ services });
}

describe('settings', () => {
  it('applies the language at once', async () => {
    await renderSettings();

    await selectOption('English');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ writingDirection: 'ltr' });
  });

  it('applies the numerals to pending notifications', async () => {
    const { services } = await renderSettings({ events: [buildEvent()] });

    await selectOption('123');

    expect(services.notifications.store.getState().scheduled[0].body).toBe('غدًا، 8:00\u00a0م');
  });

  it('applies the dark appearance', async () => {
    await renderSettings();

    await selectOption('داكن');

    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toHaveStyle({
      color: THEMES.dark.colors.text,
    });
  });

  it('applies changed default reminders to new events only', async () => {
    const { services, unmount } = await renderSettings({ events: [buildEvent()] });
    await pressButton('التذكيرات الافتراضية');
    await pressButton('احذف التذكير: قبلها بيوم، ٧:٠٠ م');
    unmount();

    await renderApp({ services, initialUrl: '/event/new' });
    await enterGroomName('سعد');
    await chooseDate('٢١ يناير');
    await saveForm();

    expect(getScheduledTimes(services)).toEqual(['2027-01-13 19:00', '2027-01-14 09:00', '2027-01-21 09:00']);
  });

  it.each([
    ['الإشعارات', 'openAppSettings'],
    ['التذكير في وقته بالضبط', 'openExactAlarmSettings'],
  ] as const)('links "%s" to the system', async (rowTitle, methodName) => {
    const { services } = await renderSettings();

    await pressButton(rowTitle);

    expect(services.systemSettings[methodName]).toHaveBeenCalled();
  });

  it('shares the store link from the configuration', async () => {
    const { services } = await renderSettings();

    await pressButton('شارك التطبيق');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('\nhttps://store.example.com/mawajeeb'),
    );
  });

  it('opens the privacy summary', async () => {
    await renderSettings();

    await pressButton('الخصوصية');

    expect(screen.getByRole('heading', { name: 'يرتبط بك' })).toBeOnTheScreen();
  });

  it('turns auto-capture on with its switch', async () => {
    await renderSettingsWithPhotoPermission('granted');

    await pressControl('switch', 'الحفظ التلقائي');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('points to sharing and manual add instead of the switch without photo access', async () => {
    await renderSettingsWithPhotoPermission('denied');

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(screen.getByText('شاركها من أي تطبيق، أو اكتبها بنفسك')).toBeOnTheScreen();
  });
});
