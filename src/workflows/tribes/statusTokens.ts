import type { AppContext } from '../AppContext';

const STORAGE_KEY = 'statusTokens';

/** Returns the status token of each verified number. The iOS keychain outlives a reinstall; older tokens are ignored. */
export async function readStatusTokens({
  services,
  submissionsStore,
}: AppContext): Promise<[phoneE164: string, statusToken: string][]> {
  const { verifiedPhones } = submissionsStore.getState();
  const tokens: Record<string, string> = JSON.parse(
    (await services.tokenStorage.getItem(STORAGE_KEY)) ?? '{}',
  );
  return Object.entries(tokens).filter(([phoneE164]) => verifiedPhones.includes(phoneE164));
}

export async function storeStatusToken(
  context: AppContext,
  phoneE164: string,
  statusToken: string,
): Promise<void> {
  const tokens = { ...Object.fromEntries(await readStatusTokens(context)), [phoneE164]: statusToken };
  await context.services.tokenStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  await context.submissionsStore.updateState({ verifiedPhones: Object.keys(tokens) });
}

export function deleteStatusTokens({ services }: AppContext): Promise<void> {
  return services.tokenStorage.removeItem(STORAGE_KEY);
}
