import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EpochMs } from '../../domain/dates';
import { useIsConnected } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { StatusLine } from './StatusLine';

interface CachedCopyNoticeProps {
  query: { data: unknown; isError: boolean; dataUpdatedAt: EpochMs };
}

/** States the time of a query's data while the phone is offline or the last refresh has failed. */
export function CachedCopyNotice({ query }: CachedCopyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isConnected = useIsConnected();
  if (query.data === undefined || (isConnected && !query.isError)) return null;

  const time = formatter.formatTimestamp(query.dataUpdatedAt);
  const message = t(isConnected ? 'common.cachedAfterFailure' : 'common.cachedOffline', { time });
  return (
    <StatusLine icon={CloudOff} color="warning" message={message} maxScale={FIXED_TEXT_MAX_SCALE} />
  );
}
