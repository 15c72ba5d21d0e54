import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useAccount';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function ProfileMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, municipalityId } = useUser();
  const municipalityName = useMunicipalityName(municipalityId);
  return (
    <ListRow
      leading={<Icon icon={CircleUserRound} color="primary" size="xl" />}
      title={nickname}
      subtitle={[t('menu.profile'), municipalityName].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
