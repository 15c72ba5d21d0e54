import { posix } from 'node:path';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { HTTPS_OPTIONS } from '../runtime/callable';
import { renderBloodPressurePage } from './bloodPressurePage';
import { renderInvitationPage } from './invitationPage';
import { parsePageOptions, type PageOptions } from './pageOptions';
import { renderPrivacyPage } from './privacyPage';

const prefectureName = defineString('PREFECTURE_NAME', {
  description: 'The name of the prefecture in Japanese',
});
const prefectureNameEn = defineString('PREFECTURE_NAME_EN', {
  description: 'The name of the prefecture in English',
});
const contactEmail = defineString('CONTACT_EMAIL', {
  description: 'The address that receives enquiries and deletion requests',
});
const appStoreUrl = defineString('APP_STORE_URL', {
  description: 'The address of the app in the App Store',
});
const playStoreUrl = defineString('PLAY_STORE_URL', {
  description: 'The address of the app in Google Play',
});

const RESPONSE_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'X-Content-Type-Options': 'nosniff',
  // An invitation's address holds its join code.
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-cache',
  Vary: 'Accept-Language',
};

function renderPage(pageName: string, options: PageOptions): string | null {
  if (pageName === 'blood-pressure') return renderBloodPressurePage(options);
  if (pageName === 'join') {
    return renderInvitationPage(options, {
      appStoreUrl: appStoreUrl.value(),
      playStoreUrl: playStoreUrl.value(),
    });
  }
  if (pageName !== 'privacy') return null;
  return renderPrivacyPage(options, {
    prefecture: { name: prefectureName.value(), nameEn: prefectureNameEn.value() },
    contactEmail: contactEmail.value(),
  });
}

export const serveStaticPage = onRequest(HTTPS_OPTIONS, (request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const options = parsePageOptions(request);
  if (options === null) {
    response.sendStatus(400);
    return;
  }
  const pageName = posix.basename(request.path);
  if (pageName === 'app-store') return response.redirect(appStoreUrl.value());

  const html = renderPage(pageName, options);
  if (html === null) response.sendStatus(404);
  else response.set(RESPONSE_HEADERS).send(html);
});
