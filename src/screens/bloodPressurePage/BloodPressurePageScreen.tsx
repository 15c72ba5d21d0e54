import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WebPageLoader, type PageFailure } from '../../components/bloodPressurePage/WebPageLoader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useIsConnected } from '../../hooks/ui/useDeviceStatus';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/Theme';

/** Adds the display preferences that the default page follows. */
function usePageUrl(): string {
  const { language, textScale } = usePreferences();
  const url = new URL(useServices().config.bloodPressurePageUrl);
  url.searchParams.set('lang', language);
  url.searchParams.set('theme', useTheme().colorScheme);
  url.searchParams.set('scale', String(textScale));
  return url.toString();
}

export function BloodPressurePageScreen({
  navigation,
}: ScreenProps<'BloodPressurePage'>): ReactNode {
  const { t } = useTranslation();
  const url = usePageUrl();
  const isConnected = useIsConnected();
  const [failure, setFailure] = useState<PageFailure | 'offline' | null>(null);
  const failureMessages = {
    offline: t('failure.unreachable'),
    timeout: t('failure.timeout'),
    loadError: t('bloodPressurePage.unavailable'),
  };

  return (
    <Screen
      header={<StackHeader title={t('bloodPressurePage.title')} />}
      hasList={failure === null}
      footer={
        <Button
          variant={failure === null ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('bloodPressurePage.addRecord')}
          onPress={() => navigation.navigate('AddRecord', { type: 'bp' })}
        />
      }
    >
      {failure === null ? (
        <WebPageLoader
          url={url}
          onFailure={(cause) => setFailure(isConnected ? cause : 'offline')}
        />
      ) : (
        <EmptyState
          illustration="failure"
          title={t('bloodPressurePage.loadFailed')}
          message={failureMessages[failure]}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: () => setFailure(null) }}
        />
      )}
    </Screen>
  );
}
