import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { CaptureError, CaptureJob } from '@/lib/capture/CaptureJob';
import type { PermissionStatus } from '@/services/PermissionStatus';
import { CAPTURE_JOBS_QUERY_KEY } from '@/workflows/capture/captureJobCache';

import { useIsOnline } from './networkHooks';
import { useAppContext } from './useAppContext';

const NO_JOBS: CaptureJob[] = [];

export function useCaptureJobs(): CaptureJob[] {
  const { captureRepository } = useAppContext();
  return (
    useQuery({ queryKey: CAPTURE_JOBS_QUERY_KEY, queryFn: () => captureRepository.listVisibleJobs() }).data ??
    NO_JOBS
  );
}

export type DraftStatus = 'reading' | 'parsing' | 'offline' | 'waiting' | 'ready' | CaptureError;

export function useDraftStatus({ id, state, error, parseFailureCount }: CaptureJob): DraftStatus {
  const isParsing = useStore(useAppContext().captureStatusStore, ({ parsingIds }) => parsingIds.includes(id));
  const isOnline = useIsOnline();

  if (state === 'detected') return 'reading';
  if (state === 'parsed') return 'ready';
  if (isParsing && isOnline) return 'parsing';
  if (error !== null) return error;
  if (!isOnline) return 'offline';
  return parseFailureCount === 0 ? 'parsing' : 'waiting';
}

/** Returns undefined while loading, and null if this phone does not have the image. */
export function useImageUri(imageId: string | null): string | null | undefined {
  const { imageStore } = useAppContext().services;
  const { data, isError } = useQuery({
    queryKey: ['imageUri', imageId],
    queryFn: () => (imageId === null ? null : imageStore.getImageUri(imageId)),
    staleTime: 0,
  });
  return isError ? null : data;
}

export function useAutoCaptureStatus(): { permission: PermissionStatus | null; isEnabled: boolean } {
  const { autoCaptureStore, captureStatusStore } = useAppContext();
  const permission = useStore(captureStatusStore, (status) => status.photoPermission);
  const isEnabled = useStore(autoCaptureStore, (settings) => settings.isEnabled);
  return { permission, isEnabled };
}
