import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactAction } from '../../components/menu/useContactAction';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/form/ChoiceRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { isNameAllowed } from '../../domain/publicNames/publicNames';
import { useAccount, useSetting, useUser } from '../../hooks/account/useAccount';
import { useToast } from '../../hooks/ui/useToast';
import type { ScreenProps } from '../../navigation/routes';
import {
  HIDDEN_NAME_IDS,
  setAnonymity,
  unhideAllNames,
} from '../../services/publicNames/publicNames';

export function PublicNameScreen({ navigation }: ScreenProps<'PublicName'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useUser();
  const contactAction = useContactAction();
  const { showToast, showError } = useToast();
  const hiddenNameCount = useSetting(HIDDEN_NAME_IDS).length;
  const save = useMutation({
    mutationFn: (isAnonymous: boolean) => setAnonymity(account, isAnonymous),
    onSuccess: (_, isAnonymous) => {
      const message = t(isAnonymous ? 'publicNames.anonymityOn' : 'publicNames.anonymityOff');
      showToast({ tone: 'success', message });
    },
    onError: showError,
    // Sends quick successive choices in order.
    scope: { id: 'setAnonymity' },
  });
  const isAnonymous = save.isPending ? save.variables : user.isAnonymous;
  const blockedMessage = t(
    user.isNameHidden ? 'publicNames.hiddenByStaff' : 'publicNames.filtered',
  );

  return (
    <Screen header={<StackHeader title={t('publicNames.title')} />}>
      {(user.isNameHidden || !isNameAllowed(user.nickname)) && (
        <Banner title={t('publicNames.blockedTitle')} message={blockedMessage}>
          <View>
            <Button
              label={t('publicNames.changeNickname')}
              onPress={() => navigation.navigate('Profile')}
            />
            {user.isNameHidden && <Button {...contactAction} />}
          </View>
        </Banner>
      )}
      <SectionLabel>{t('publicNames.ownSection')}</SectionLabel>
      <ListGroup>
        <ChoiceRow
          role="radio"
          label={t('publicNames.showNickname', { nickname: user.nickname })}
          isChecked={!isAnonymous}
          onPress={() => save.mutate(false)}
        />
        <ChoiceRow
          role="radio"
          label={t('publicNames.appearAnonymously')}
          isChecked={isAnonymous}
          onPress={() => save.mutate(true)}
        />
      </ListGroup>
      <AppText color="onSurfaceVariant">{t('publicNames.anonymityHint')}</AppText>

      <SectionLabel>{t('publicNames.otherSection')}</SectionLabel>
      <Card>
        <AppText>{t('publicNames.hidingHint')}</AppText>
        {hiddenNameCount > 0 && (
          <Button
            variant="secondary"
            icon={Eye}
            label={t('publicNames.unhideAll', { nameCount: hiddenNameCount })}
            onPress={() => void unhideAllNames(account).catch(showError)}
          />
        )}
      </Card>
    </Screen>
  );
}
