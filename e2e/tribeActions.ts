import type { AppPage } from './AppPage';

export async function fillRegistration(
  app: AppPage,
  values: Record<'groomFamilyName' | 'brideFamilyName' | 'city' | 'phone', string>,
) {
  for (const name of ['groomFamilyName', 'brideFamilyName', 'city', 'phone'] as const) {
    await app.enterText(app.t(`registration.${name}`), values[name]);
  }
}
