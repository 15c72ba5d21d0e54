import { DELETION_DELAY_DAYS } from '../account/user';
import { CONTEST_HISTORY_DAY_COUNT } from '../contests/contest';
import type { Language } from '../language';
import type { LegalSection } from './LegalSection';

/** A change in substance needs a new `TERMS_VERSION`. */
export function getPrivacyPolicy(
  prefecture: string,
  contactEmail: string,
): Record<Language, LegalSection[]> {
  return {
    ja: [
      {
        heading: '1. 取得する情報',
        body: `${prefecture}は、ニックネーム、生まれた年、性別、身長、お住まいの市町村、1日ごとの歩数と目標、入力された健康記録（血圧、脈拍、服薬の有無、メモ、体重、食事、健診の種類）とその日時・時差、医師の目標値、ポイント、グループ、チーム対抗戦とイベントへの参加、名前の通報を取得します。氏名、住所、電話番号、メールアドレス、位置情報は取得しません。服薬、メモ、目標値の入力は任意です。メモには、氏名など個人がわかることを書かないでください。`,
      },
      {
        heading: '2. ヘルスケア・ヘルスコネクトとカメラ',
        body: '許可をいただいた場合に限り、歩数だけを読み取ります。書き込みは行いません。許可は、スマートフォンの設定からいつでも取り消せます。カメラはイベントとグループのQRコードの読み取りだけに使い、画像は保存も送信もしません。Android では、読み取りに使う Google の ML Kit が、端末と利用状況の情報を Google に送ることがあります。',
      },
      {
        heading: '3. 利用目的',
        body: '記録の表示と引き継ぎ、ポイントとランキングの計算、目標歩数の提案、年代・性別ごとの平均歩数など個人を特定できない統計の作成、不正利用の防止に使います。広告に使うことや、販売することはありません。',
      },
      {
        heading: '4. ほかの人に表示される情報',
        body: 'ランキング、グループ、チーム対抗戦では、ニックネーム、平均歩数、順位がほかの参加者に表示されます。ニックネームは、設定で匿名にできます。健康記録が、ほかの参加者や協力店に表示されることはありません。受診用レポートと書き出したファイルには服薬とメモも含まれ、ご自身が選んだ相手にだけ渡ります。法令に基づく場合を除き、第三者には提供しません。',
      },
      {
        heading: '5. 保管と委託先',
        body: '情報は暗号化して送信し、Google の Firebase で保管します。ログインの処理は国外のサーバーで行われることがあります。不具合の報告は、個人を特定できる情報や健康記録を含めずに Sentry へ送ります。',
      },
      {
        heading: '6. 保存期間、書き出しと削除',
        body: `情報は、アカウントを削除するまで保管します。メニューから、データの書き出し、プロフィールの訂正、アカウントの削除ができます。削除すると、歩数、健康記録、ポイントは消去され、ランキングから名前がなくなります。過去のグループへの所属は、集計のため${CONTEST_HISTORY_DAY_COUNT}日間保管します。対抗戦の確定した結果は、個人がわからない形で残ります。バックアップ内の写しは、その保存期間が終わると消去されます。事務局が行った操作の記録は、カード番号と理由を消したうえで保管します。`,
      },
      {
        heading: '7. お問い合わせと削除の依頼',
        body: `開示、訂正、削除のご相談は ${contactEmail} へお送りください。カード番号はお店の人も目にするため、ご本人の証明にはなりません。カード番号だけで記録をお伝えすることはありません。メールでの削除のご依頼は、アプリにお知らせを送り、${DELETION_DELAY_DAYS}日後に実行します。それまでは、アプリから取り消せます。`,
      },
    ],
    en: [
      {
        heading: '1. What we collect',
        body: `${prefecture} collects your nickname, birth year, sex, height, municipality, daily steps and goal, the health records you enter (blood pressure, pulse, whether you took your medication, notes, weight, diet and the kind of check-ups) with their times and time zone offsets, your doctor’s target, points, group, contest entries, event check-ins and name reports. We do not collect your real name, address, phone number, email address or location. Medication, notes and the target are optional. Do not write your name or other identifying details in a note.`,
      },
      {
        heading: '2. Apple Health, Health Connect and the camera',
        body: 'With your permission, we read your steps and nothing else. We write nothing. You can withdraw permission at any time in your phone’s settings. The camera is used only to scan event and group QR codes; no image is stored or sent. On Android, scanning uses Google’s ML Kit, which may send device and usage data to Google.',
      },
      {
        heading: '3. How we use it',
        body: 'We use it to show and transfer your records, work out points and rankings, suggest a step goal, produce statistics that identify no one, such as average steps by age and sex, and prevent misuse. We never use it for advertising and never sell it.',
      },
      {
        heading: '4. What others see',
        body: 'In rankings, your group and your contest team, other residents see your nickname, average steps and rank. You can choose to appear anonymously. Other residents and partner shops never see your health records. The report for your doctor and the data export include medication and notes, and go only where you send them. We give your information to no third party unless the law requires it.',
      },
      {
        heading: '5. Storage and processors',
        body: 'Your information is encrypted in transit and stored with Google’s Firebase. Sign-in may be processed on servers outside Japan. Fault reports go to Sentry, without health records or anything that identifies you.',
      },
      {
        heading: '6. Retention, export and deletion',
        body: `We keep your information until you delete your account. From the Menu you can export your data, correct your profile and delete your account. Deletion erases your steps, health records and points, and removes your name from rankings. Past group memberships are kept for ${CONTEST_HISTORY_DAY_COUNT} days to count results. Final contest results are kept, without anything that identifies a deleted account. Copies in backups are erased when those backups expire. The log of changes made by the programme office is kept, without your card number or the reasons.`,
      },
      {
        heading: '7. Contact and deletion requests',
        body: `Send questions about access, correction or deletion to ${contactEmail}. Shop staff see your card number, so it is no proof of identity, and we never disclose records on that alone. If deletion is requested by email, we send a message to the app and delete the account ${DELETION_DELAY_DAYS} days later. Until then, you can cancel it in the app.`,
      },
    ],
  };
}
