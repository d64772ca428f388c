import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { RemoteRefresh } from '@/hooks/useRemoteRefresh';
import { formatApiFailure } from '@/i18n/formatApiFailure';
import type { ApiFailure } from '@/lib/api/ApiResult';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

/** Replaces content that failed to load and has never been cached. */
export function RequestFailureView({
  request: { failure, isFetching, refetch },
}: {
  request: RemoteRefresh;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (!failure) return null;
  const isUnreachable = failure.type === 'offline' || failure.type === 'timeout';

  return (
    <StatusView
      icon={isUnreachable ? WifiOff : CloudOff}
      title={t(isUnreachable ? 'network.connectToView' : 'network.loadFailed')}
      message={formatApiFailure(failure, localizer)}
    >
      <Button label={t('common.retry')} isBusy={isFetching} onPress={refetch} />
    </StatusView>
  );
}

/** Accompanies cached content that failed to refresh. */
export function StaleDataBanner({
  request: { failure, isFetching, refetch },
}: {
  request: RemoteRefresh;
}): ReactNode {
  const { t } = useLocalizer();
  if (!failure) return null;
  const isOffline = failure.type === 'offline';

  return (
    <Banner
      icon={isOffline ? WifiOff : CloudOff}
      message={t(isOffline ? 'network.cachedOffline' : 'network.cachedFailure')}
      action={{ label: t('network.refresh'), isBusy: isFetching, onPress: refetch }}
    />
  );
}

export function ApiFailureBanner({ failure }: { failure: ApiFailure | null }): ReactNode {
  const localizer = useLocalizer();
  return failure && <Banner tone="danger" message={formatApiFailure(failure, localizer)} />;
}
