import type { AppContext } from './AppContext';

export function completeOnboarding({ installationStore }: AppContext): Promise<void> {
  return installationStore.updateState({ isOnboarded: true });
}

/** Returns the random id of this installation, creating it on first use. */
export async function getInstallId(
  context: Pick<AppContext, 'installationStore' | 'services'>,
): Promise<string> {
  const { installationStore, services } = context;
  const { installId } = installationStore.getState();
  if (installId !== null) return installId;

  await installationStore.updateState((state) => ({ installId: state.installId ?? services.createUuid() }));
  return getInstallId(context);
}
