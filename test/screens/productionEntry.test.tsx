import '../../index';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import { redirectSystemPath } from '@/app/+native-intent';

import { flushUpdates, pressButton } from '../userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: () => 'mawajeeb:///' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('../openTestDatabase').openTestDatabase,
}));
jest.mock('expo-notifications', () => jest.requireActual('../setup/mockNotifications'));
jest.mock('expo-media-library', () => jest.requireActual('../setup/mockMediaLibrary'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({}),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: { isCloudAvailable: async () => false },
  CloudKVStorage: { subscribeToExternalChanges: () => {}, unsubscribeFromExternalChanges: () => {} },
}));
jest.mock('@/services/device/textRecognitionModule');
// Metro implements `require.context`; this is expo-router's equivalent for Jest.
jest.mock('@/routes', () => ({
  ROUTES: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

describe('the production entry', () => {
  it('defines a background task that succeeds with nothing rendered', async () => {
    const [[, runTask]] = jest.mocked(defineTask).mock.calls;

    expect(await runTask({} as never)).toBe(1);
  });

  it('registers an app that leads through onboarding to Home', async () => {
    const [[App]] = jest.mocked(registerRootComponent).mock.calls;
    jest.useFakeTimers();
    render(<App />);
    await flushUpdates();

    for (const label of ['ابدأ', 'تخطَّ', 'تخطَّ']) await pressButton(label);

    expect(screen.getByText('لا توجد دعوات بعد')).toBeVisible();
  });

  it.each([
    ['mawajeeb://dataUrl=mawajeebShareKey#media', true, '/'],
    ['mawajeeb://dataUrl=mawajeebShareKey#media', false, null],
    ['mawajeeb://event/1', true, 'mawajeeb://event/1'],
  ])('routes the link %s (at launch: %s) to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });
});
