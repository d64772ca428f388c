import { isShareExtensionUrl } from '@/lib/capture/isShareExtensionUrl';

/** Keeps a share from opening the not-found route. Null leaves a running app on its current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isShareExtensionUrl(path)) return path;
  return initial ? '/' : null;
}
