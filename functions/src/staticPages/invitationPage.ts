import escapeHtml from 'escape-html';
import { createAppInvitationUrl } from '../../../src/domain/groups/invitation';
import { formatCode } from '../../../src/domain/input';
import { APP_NAMES, renderLayout } from './pageLayout';
import type { PageOptions } from './pageOptions';

const INVITATION_TEXT = {
  ja: {
    title: 'グループへの招待',
    introduction: '歩いてポイントがたまるアプリで、仲間といっしょに歩きませんか？',
    codeHeading: '参加コード',
    openApp: 'アプリで開く',
    consent: 'アプリで「参加する」を押すと参加できます。',
    missingCodeHeading: 'リンクに参加コードがありません',
    missingCodeBody: 'リンクが途中で切れているようです。招待した方に、参加コードをお尋ねください。',
    installHeading: 'アプリをお持ちでない方',
    installSteps: [
      '無料のアプリをインストールします。',
      'このページに戻って「アプリで開く」を押すか、アプリで参加コードを入力します。',
    ],
    appStore: 'App Store（iPhone）',
    playStore: 'Google Play（Android）',
    privacy: 'メンバーに見えるのは、ニックネームと平均歩数だけです。',
  },
  en: {
    title: 'You are invited to a group',
    introduction: 'Walk together in the app that rewards your steps with points.',
    codeHeading: 'Join code',
    openApp: 'Open in the app',
    consent: 'You join only when you press Join in the app.',
    missingCodeHeading: 'This link has no join code',
    missingCodeBody: 'The link may have been cut short. Ask the sender for the code.',
    installHeading: 'Don’t have the app yet?',
    installSteps: [
      'Install it. It is free.',
      'Come back and press “Open in the app”, or enter the join code in the app.',
    ],
    appStore: 'App Store (iPhone)',
    playStore: 'Google Play (Android)',
    privacy: 'Members see only your nickname and average steps.',
  },
};

interface StoreUrls {
  appStoreUrl: string;
  playStoreUrl: string;
}

function renderCodeSection({ language, joinCode }: PageOptions): string {
  const text = INVITATION_TEXT[language];
  if (joinCode === null) {
    return `<section><h2>${text.missingCodeHeading}</h2><p>${text.missingCodeBody}</p></section>`;
  }
  return `<section class="invitation">
      <h2>${text.codeHeading}</h2>
      <strong class="code">${escapeHtml(formatCode(joinCode))}</strong>
      <a class="button primary" href="${escapeHtml(createAppInvitationUrl(joinCode))}">${text.openApp}</a>
      <p class="caption">${text.consent}<br>${text.privacy}</p>
    </section>`;
}

/** Reads no group, so the page cannot reveal whether `joinCode` exists. */
export function renderInvitationPage(
  options: PageOptions,
  { appStoreUrl, playStoreUrl }: StoreUrls,
): string {
  const text = INVITATION_TEXT[options.language];
  return renderLayout(
    options,
    text.title,
    `<header><p class="brand">${APP_NAMES[options.language]}</p><h1>${text.title}</h1></header>
    <p>${text.introduction}</p>
    ${renderCodeSection(options)}
    <section>
      <h2>${text.installHeading}</h2>
      <ol>${text.installSteps.map((step) => `<li>${step}</li>`).join('')}</ol>
      <a class="button" href="${escapeHtml(appStoreUrl)}">${text.appStore}</a>
      <a class="button" href="${escapeHtml(playStoreUrl)}">${text.playStore}</a>
    </section>`,
  );
}
