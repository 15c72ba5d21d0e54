import { Timestamp } from 'firebase-admin/firestore';
import { sendMessage } from '../../functions/src/notices/sendMessage';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { DEMO_RESIDENT_ID } from './testLogins';

export const URGENT_NOTICE_ID = 'cancellation';

const DEMO_NOTICES = [
  {
    id: URGENT_NOTICE_ID,
    ageMs: HOUR_MS,
    title: '次回のいきいき健康体操は中止です',
    titleEn: 'The next gentle exercise class is cancelled',
    body: '市民体育館の設備点検のため、中止します。',
    bodyEn: 'The Civic Gymnasium is closed for an inspection.',
    municipalityId: '35204',
    isUrgent: true,
  },
  {
    id: 'checkups',
    ageMs: 8 * DAY_MS,
    title: '集団健診の予約が始まりました',
    titleEn: 'Booking is open for the community check-ups',
    body: '受診して記録すると 50 pt たまります。',
    bodyEn: 'Have a check-up and record it to earn 50 pt.',
    municipalityId: '35204',
    url: 'https://example.jp/kenshin',
  },
  {
    id: 'contest',
    ageMs: 15 * DAY_MS,
    title: 'チーム対抗戦の参加チームを募集しています',
    titleEn: 'Entries are open for the team contest',
    body: '職場や仲間のグループで参加できます。「グループ」の画面からお申し込みください。',
    bodyEn: 'Take part with your colleagues or friends. Enter from the Group screen.',
  },
];

const DEMO_MESSAGE = {
  title: 'お問い合わせへの回答',
  titleEn: 'A reply to your question',
  body: '先日の健康体操のポイントは、正しく記録されています。ポイントの履歴でご確認ください。',
  bodyEn: 'Your points for the exercise class were recorded. You will find them in your history.',
};

export async function seedNotices({ firestore, now }: ServerContext): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    for (const { id, ageMs, ...fields } of DEMO_NOTICES) {
      const startsAt = Timestamp.fromMillis(now - ageMs);
      transaction.set(firestore.collection('notices').doc(id), { ...fields, startsAt });
    }
    sendMessage({ firestore, now: now - DAY_MS }, transaction, DEMO_RESIDENT_ID, DEMO_MESSAGE);
  });
}
