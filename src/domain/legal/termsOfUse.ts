import type { Language } from '../language';
import type { LegalSection } from './LegalSection';

/** A change in substance needs a new `TERMS_VERSION`. */
export function getTermsOfUse(
  prefecture: string,
  contactEmail: string,
): Record<Language, LegalSection[]> {
  return {
    ja: [
      {
        heading: '1. このサービスについて',
        body: `さんポイントは、${prefecture}が住民の健康づくりのために提供する無料のアプリです。${prefecture}にお住まいの方が、お一人につき1つのアカウントで利用できます。未成年の方は、保護者の同意を得てください。通信料は利用者の負担です。`,
      },
      {
        heading: '2. アカウント',
        body: 'アカウントは1台のスマートフォンに結び付いています。機種変更やアプリの削除の前に、引き継ぎコードまたは復旧コードを発行してください。コードと暗証番号がないと、記録とポイントを元に戻せません。コードと暗証番号は、ほかの人に教えないでください。',
      },
      {
        heading: '3. ポイントと特典',
        body: 'ポイントは、アプリに表示する条件に従って付与します。現金との交換や、ほかの人への譲渡はできません。特典カードは、ご本人が有効期限内に使えます。特典の内容と協力店は、変更または終了することがあります。',
      },
      {
        heading: '4. 禁止事項',
        body: '事実と異なる記録や、機器を使った歩数の水増し、イベントのコードを会場の外に伝えること、ほかの人を傷つける名前や個人情報を含む名前の使用、サービスの運営を妨げる行為を禁止します。違反があった場合は、名前の非表示、ポイントの取り消し、利用の停止を行うことがあります。',
      },
      {
        heading: '5. 健康に関する注意',
        body: 'このアプリは医療機器ではなく、診断や治療は行いません。距離、消費カロリー、医療費の削減額は目安です。体調に不安があるときは、無理をせず医師に相談してください。歩きながらの操作はおやめください。',
      },
      {
        heading: '6. サービスの変更と責任',
        body: `端末の設定や通信の状況によっては、歩数の読み取りや通知が正しく動かないことがあります。保守などのため、サービスを中断、変更または終了することがあります。${prefecture}は、法令により責任を負う場合を除き、これらによる損害の責任を負いません。規約の重要な変更は、事前にお知らせします。この規約には日本法が適用されます。`,
      },
      { heading: '7. お問い合わせ', body: `${prefecture} さんポイント担当：${contactEmail}` },
    ],
    en: [
      {
        heading: '1. About this service',
        body: `Sanpoint is a free app that ${prefecture} provides to help its residents stay healthy. Each resident may hold one account. Minors need the consent of a parent or guardian. You pay for your own mobile data.`,
      },
      {
        heading: '2. Your account',
        body: 'Your account is tied to one phone. Issue a transfer code or a recovery code before you change phones or remove the app. Without a code and its PIN, your records and points cannot be restored. Do not give your code or PIN to anyone.',
      },
      {
        heading: '3. Points and benefits',
        body: 'Points are awarded under the conditions shown in the app. They cannot be exchanged for cash or given to another person. Only you may use your benefit card, until its expiry date. Benefits and partner shops may change or end.',
      },
      {
        heading: '4. What is not allowed',
        body: 'Do not enter false records, inflate your steps with a device, pass an event code to people outside the venue, use a name that harms others or contains personal details, or disrupt the service. If you do, we may hide your name, cancel points or suspend your account.',
      },
      {
        heading: '5. Your health',
        body: 'This app is not a medical device, and it does not diagnose or treat. Distance, calories and medical cost savings are estimates. If you are worried about your health, do not push yourself, and talk to a doctor. Do not use your phone while walking.',
      },
      {
        heading: '6. Changes and liability',
        body: `Step reading and reminders may not work under some device settings or network conditions. The service may be paused, changed or ended, for example for maintenance. ${prefecture} is not liable for resulting losses, except where the law makes it liable. Important changes to these terms are announced in advance. Japanese law applies.`,
      },
      { heading: '7. Contact', body: `Sanpoint office, ${prefecture}: ${contactEmail}` },
    ],
  };
}
