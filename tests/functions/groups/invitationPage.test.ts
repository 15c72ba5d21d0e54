import { renderInvitationPage } from '../../../functions/src/staticPages/invitationPage';
import { parsePageOptions } from '../../../functions/src/staticPages/pageOptions';

const STORE_URLS = {
  appStoreUrl: 'https://apps.apple.example/app?id=1&l=ja',
  playStoreUrl: 'https://play.google.example/app',
};

function renderPage(code) {
  const request = { query: { lang: 'en', code } };
  return renderInvitationPage(parsePageOptions(request), STORE_URLS);
}

it.each([
  ['the code', 'W4RK 8N2P'],
  ['the link into the app', 'href="sanpoint://join?code=W4RK8N2P"'],
  ['the App Store link', 'href="https://apps.apple.example/app?id=1&amp;l=ja"'],
  ['the Google Play link', 'href="https://play.google.example/app"'],
  ['a language link that keeps the code', 'href="?lang=ja&amp;scale=1&amp;code=W4RK8N2P"'],
])('renders %s', (_name, expectedHtml) => {
  expect(renderPage('w4rk-8n2p')).toContain(expectedHtml);
});

it.each([undefined, 'W4RK', '"><b>ABC', ['W4RK8N2P', 'W4RK8N2P']].map((code) => [code]))(
  'says that the link has no join code when code is %j',
  (code) => {
    expect(renderPage(code)).toContain('This link has no join code');
  },
);
