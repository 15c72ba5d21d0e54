import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTeamSizeAllowed } from '../../domain/contests/contest';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useGroup } from '../../hooks/groups/useGroup';
import { useToast } from '../../hooks/ui/useToast';
import { setContestEntry } from '../../services/contests/contestEntry';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/Confirmation';
import { FieldError } from '../ui/form/FieldError';

function EnterButton({
  contestId,
  isDisabled,
}: {
  contestId: string;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showToast, showError } = useToast();
  const entry = useMutation({
    mutationFn: () => setContestEntry(account, contestId, true),
    onSuccess: () => showToast({ tone: 'success', message: t('contests.entered') }),
    onError: showError,
  });
  return (
    <Button
      label={t('contests.enter')}
      isDisabled={isDisabled}
      isBusy={entry.isPending}
      onPress={entry.mutate}
    />
  );
}

function WithdrawButton({ contestId }: { contestId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const confirmation = {
    message: t('contests.withdraw.message'),
    confirmLabel: t('contests.withdraw.confirm'),
    successMessage: t('contests.withdraw.done'),
    runAction: () => setContestEntry(account, contestId, false),
  };
  return (
    <>
      <Button
        variant="secondary"
        label={t('contests.withdraw.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('contests.withdraw.title')}
          confirmation={confirmation}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

/** The actions of an announced contest. Warns every member when the group's size is out of bounds. */
export function ContestEntryFooter({ status }: { status: ContestStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data: group } = useGroup();
  const { contest, participation } = status;

  if (user.groupId === null) {
    const openGroup = (): void => navigation.navigate('Group', undefined, { pop: true });
    return <Button label={t('contests.openGroup')} onPress={openGroup} />;
  }
  if (group === undefined) return null;

  const isSizeAllowed = isTeamSizeAllowed(contest, group.memberCount);
  const isOwner = group.ownerUserId === user.id;
  const sizeWarning = t('contests.sizeWarning', {
    teamSize: group.memberCount,
    min: contest.minMemberCount,
    max: contest.maxMemberCount,
  });
  return (
    <>
      {!isSizeAllowed && <FieldError message={sizeWarning} maxScale={FIXED_TEXT_MAX_SCALE} />}
      {isOwner && participation === 'entered' && <WithdrawButton contestId={contest.id} />}
      {isOwner && participation === 'none' && (
        <EnterButton contestId={contest.id} isDisabled={!isSizeAllowed} />
      )}
    </>
  );
}
