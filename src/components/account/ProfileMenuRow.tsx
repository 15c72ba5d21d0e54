import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/account/useAccount';
import { useMunicipalityName } from '../../hooks/useMunicipalities';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Avatar, AVATAR_DIAMETERS } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

/** The avatar is drawn over the button, because a button's label must contain all of its text. */
export function ProfileMenuRow(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { nickname, municipalityId } = useUser();
  const municipalityName = useMunicipalityName(municipalityId);
  return (
    <View style={styles.row}>
      <ListRow
        leading={<View style={styles.avatarSpacer} />}
        title={nickname}
        subtitle={[t('menu.profile'), municipalityName].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Profile')}
      />
      {!isLargeText && (
        <View style={styles.avatar}>
          <Avatar name={nickname} size="large" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  avatarSpacer: { width: AVATAR_DIAMETERS.large, height: AVATAR_DIAMETERS.large },
  avatar: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
});
