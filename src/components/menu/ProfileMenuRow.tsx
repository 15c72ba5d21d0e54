import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useAccount';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function ProfileMenuRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, municipalityId } = useUser();
  const municipalityName = useMunicipalityName(municipalityId);
  return (
    <ListRow
      leading={<Avatar name={nickname} size="large" />}
      title={nickname}
      subtitle={[t('menu.profile'), municipalityName].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
