import { createAppInvitationUrl } from '../../../src/domain/groups/invitation';
import { DEMO_JOIN_CODE, DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { openGroupScreen } from './openScreens';

const MEMBER_ROW_LABEL = /^([12]位,|Rank [12],)/;

function openInvitationLink({ page }: PreviewPhone): Promise<void> {
  const link = createAppInvitationUrl(DEMO_JOIN_CODE);
  return page.evaluate((url) => window.previewControls?.openLink(url), link);
}

export const showGroup: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.launchApp();
  await phone.waitForText(t('welcome.start'));
  await openInvitationLink(phone);
  await phone.waitForText(t('groups.invited.pendingTitle'));
  await capture('group-invited-before-sign-up');

  await phone.signIn(DEMO_RESIDENT_ID);
  await openGroupScreen(phone);
  await phone.waitForText(t('rankings.metric'));
  await capture('group');
  await phone.pressControl(new RegExp(`^${t('groups.invitation.open')}$`));
  await capture('group-invitation');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(MEMBER_ROW_LABEL);
  await capture('group-member-actions');
  await phone.pressControl(t('common.close'));

  await phone.pressControl(t('groups.settings'));
  await capture('group-settings');
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('groups.leave.action'));
  await phone.pressControl(t('groups.leave.confirm'));
  await phone.waitForText(t('failure.unreachable'));
  await capture('group-leave-offline');
};

export const showGroupCreation: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ nickname: '毎日一万歩をめざす母さん' });
  await openGroupScreen(phone);
  await capture('group-none');

  await phone.pressControl(t('groups.joinWithCode'));
  await phone.pressControl(t('groups.join'));
  await capture('group-join-error');
  await phone.pressControl(t('groups.scan.open'));
  await capture('group-join-scanner');
  await phone.pressControl(t('common.close'));
  await openInvitationLink(phone);
  await phone.waitForText(t('groups.invited.message'));
  await capture('group-join-invited');
  await phone.pressControl(t('common.close'));

  await phone.pressControl(t('groups.createTitle'));
  await phone.fillField(
    t('groups.name'),
    '山口県立総合医療センター リハビリテーション科の歩こう会',
  );
  await capture('group-create');
  await phone.pressControl(t('groups.create'));
  await phone.waitForText(t('rankings.metric'));
  await capture('group-created');
  await openInvitationLink(phone);
  await phone.waitForText(t('groups.invited.memberTitle'));
  await capture('group-invited-member');
};
