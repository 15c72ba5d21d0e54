import escapeHtml from 'escape-html';
import { DELETION_DELAY_DAYS } from '../../../src/domain/account/user';
import { getLocalizedName } from '../../../src/domain/language';
import { getLegalSections, type Operator } from '../../../src/domain/legal/legalDocuments';
import { APP_NAMES, renderLayout } from './pageLayout';
import type { PageOptions } from './pageOptions';

const PRIVACY_TEXT = {
  ja: {
    title: 'プライバシーポリシー',
    deletionHeading: 'アカウントの削除',
    deletionBody: `アプリの「メニュー」から、すぐに削除できます。アプリを使えない場合は、ニックネームとカード番号を添えて、メールでご依頼ください。なりすましを防ぐため、アプリにお知らせを送り、${DELETION_DELAY_DAYS}日後に削除します。それまでは、アプリから取り消せます。`,
    deletionLink: 'メールで削除を依頼する',
  },
  en: {
    title: 'Privacy policy',
    deletionHeading: 'Delete your account',
    deletionBody: `You can delete it at once from the app’s Menu. If you cannot use the app, email us your nickname and card number. To prevent impersonation, we send a message to the app and delete the account ${DELETION_DELAY_DAYS} days later. Until then, you can cancel it in the app.`,
    deletionLink: 'Request deletion by email',
  },
};

/** Store listings link to `#deletion` as the web route for deletion requests. */
export function renderPrivacyPage(options: PageOptions, operator: Operator): string {
  const { language } = options;
  const text = PRIVACY_TEXT[language];
  const sections = getLegalSections('privacy', language, operator).map(
    ({ heading, body }) =>
      `<section><h2>${escapeHtml(heading)}</h2><p>${escapeHtml(body)}</p></section>`,
  );
  const subject = encodeURIComponent(`${APP_NAMES[language]}: ${text.deletionHeading}`);

  return renderLayout(
    options,
    text.title,
    `<h1>${text.title}</h1>
    <p>${APP_NAMES[language]} · ${escapeHtml(getLocalizedName(operator.prefecture, language))}</p>
    ${sections.join('')}
    <section id="deletion">
      <h2>${text.deletionHeading}</h2>
      <p>${text.deletionBody}</p>
      <a href="mailto:${escapeHtml(operator.contactEmail)}?subject=${subject}">${text.deletionLink}</a>
    </section>`,
  );
}
