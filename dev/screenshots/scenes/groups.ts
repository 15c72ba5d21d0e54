import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';

const MEMBER_ROW_LABEL = /^([12]位,|Rank [12],)/;

async function openGroupScreen(phone: PreviewPhone): Promise<void> {
  await phone.press(phone.t('tabs.Menu'), 'tab');
  await phone.press(new RegExp(`^${phone.t('groups.title')},`));
}

export const showGroup: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await openGroupScreen(phone);
  await phone.waitForText(t('rankings.metric'));
  await capture('group');
  await phone.press(MEMBER_ROW_LABEL);
  await capture('group-member-actions');
  await phone.press(t('common.close'));

  await phone.press(t('groups.settings'));
  await capture('group-settings');
  await phone.updateSimulator({ network: 'offline' });
  await phone.press(t('groups.leave.action'));
  await phone.press(t('groups.leave.confirm'));
  await phone.waitForText(t('failure.unreachable'));
  await capture('group-leave-offline');
};

export const showGroupCreation: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signInAsNewResident({ nickname: '毎日一万歩をめざす母さん' });
  await openGroupScreen(phone);
  await capture('group-none');

  await phone.press(t('groups.joinWithCode'));
  await phone.press(t('groups.join'));
  await capture('group-join-error');
  await phone.press(t('common.close'));

  await phone.press(t('groups.createTitle'));
  await phone.fillField(
    t('groups.name'),
    '山口県立総合医療センター リハビリテーション科の歩こう会',
  );
  await capture('group-create');
  await phone.press(t('groups.create'));
  await phone.waitForText(t('rankings.metric'));
  await capture('group-created');
};
