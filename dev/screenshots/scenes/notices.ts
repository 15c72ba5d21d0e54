import { sendMessage } from '../../../functions/src/notices/sendMessage';
import type { Scene } from '../Scene';

const URGENT_MESSAGE = {
  title: 'お申し込みの料理教室は、会場が変わりました',
  titleEn: 'Your cooking class has moved to another room',
  body: '保健センター2階の調理室へお越しください。',
  bodyEn: 'Please come to the kitchen upstairs in the Health Centre.',
  isUrgent: true,
};

export const showNotices: Scene = async (phone, capture) => {
  const { t, server, variant } = phone;
  const userId = await phone.signInAsNewResident();
  await server.firestore.runTransaction(async (transaction) =>
    sendMessage(server, transaction, userId, URGENT_MESSAGE),
  );
  await phone.page.reload();
  await phone.waitForText(t('notices.urgentNotice'));
  await capture('home-urgent-notice');

  await phone.pressControl(
    variant.language === 'ja' ? URGENT_MESSAGE.title : URGENT_MESSAGE.titleEn,
  );
  await phone.waitForText(t('notices.private'));
  await capture('notices');

  await phone.pressControl(t('common.back'));
  await phone.updateSimulator({ network: 'offline' });
  await phone.pressControl(t('notices.title'));
  await capture('notices-read-offline');
};

export const showNoNotices: Scene = async (phone, capture) => {
  const { t, page } = phone;
  // The seed has a notice for the whole prefecture, so no resident's real list is empty.
  const result = { notices: [], revision: null, version: 'empty' };
  await page.route('**/listNotices', (route) => route.fulfill({ json: { result } }));
  await phone.signInAsNewResident();
  await phone.pressControl(t('notices.title'));
  await phone.waitForText(t('notices.empty.title'));
  await capture('notices-empty');
};
