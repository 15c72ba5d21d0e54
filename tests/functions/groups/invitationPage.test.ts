import { renderInvitationPage } from '../../../functions/src/staticPages/invitationPage';
import { parsePageOptions } from '../../../functions/src/staticPages/pageOptions';

const STORE_URLS = {
  appStoreUrl: 'https://apps.apple.example/app?id=1&l=ja',
  playStoreUrl: 'https://play.google.example/app',
};

function renderPage(query) {
  const request = { query: { lang: 'en', ...query } };
  return renderInvitationPage(parsePageOptions(request), STORE_URLS);
}

it.each([
  ['the code', 'W4RK 8N2P'],
  ['the link into the app', 'href="sanpoint://join?code=W4RK8N2P"'],
  ['the App Store link', 'href="https://apps.apple.example/app?id=1&amp;l=ja"'],
  ['the Google Play link', 'href="https://play.google.example/app"'],
  ['a language link that keeps the code', 'href="?lang=ja&amp;scale=1&amp;code=W4RK8N2P"'],
])('renders %s', (_name, expectedHtml) => {
  expect(renderPage({ code: 'w4rk-8n2p' })).toContain(expectedHtml);
});

it.each([{}, { code: 'W4RK' }, { code: '"><b>ABC' }])(
  'says that the link has no join code when the query is %j',
  (query) => {
    expect(renderPage(query)).toContain('This link has no join code');
  },
);

it.each([{ code: ['W4RK8N2P', 'W4RK8N2P'] }, { scale: { toString: '1' } }])(
  'parsePageOptions returns null for the query %j',
  (query) => {
    expect(parsePageOptions({ query })).toBeNull();
  },
);
