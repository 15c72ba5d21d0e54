import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../domain/dates';
import { useAccount, useSetting } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import { HAS_LOST_ENTRIES } from '../../services/sync/loadOutbox';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

const MAX_CLOCK_OFFSET_MS = 10 * MINUTE_MS;

/** The sync problems that only the resident can fix: a wrong clock, and lost entries. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { sync, settings } = useAccount();
  const isClockWrong = useStore(
    sync.store,
    ({ clockOffsetMs }) => Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS,
  );
  const hasLostEntries = useSetting(HAS_LOST_ENTRIES);

  return (
    <>
      {isClockWrong && (
        <Banner
          icon={ClockAlert}
          title={t('sync.wrongClock.title')}
          message={t('sync.wrongClock.message')}
        />
      )}
      {hasLostEntries && (
        <Banner title={t('sync.lostEntries.title')} message={t('sync.lostEntries.message')}>
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={() => void settings.set(HAS_LOST_ENTRIES, false).catch(showError)}
          />
        </Banner>
      )}
    </>
  );
}
