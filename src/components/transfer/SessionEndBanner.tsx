import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useServices } from '../../hooks/ui/useServices';
import { useContactAction } from '../menu/useContactAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Explains why the phone has just returned to onboarding. Renders nothing on a new install. */
export function SessionEndBanner(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const contactAction = useContactAction();
  const endCause = useStore(session.store, (state) =>
    state.status === 'signedOut' ? state.endCause : undefined,
  );
  useAnnouncement(endCause && t(`sessionEnd.${endCause}.title`));
  if (endCause === undefined) return null;

  return (
    <Banner
      icon={Info}
      color="info"
      title={t(`sessionEnd.${endCause}.title`)}
      message={t(`sessionEnd.${endCause}.message`)}
    >
      <Button {...contactAction} />
    </Banner>
  );
}
