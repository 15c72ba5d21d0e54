import { posix } from 'node:path';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';
import { HTTPS_OPTIONS } from '../runtime/callable';
import { renderBloodPressurePage } from './bloodPressurePage';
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

const RESPONSE_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-cache',
  Vary: 'Accept-Language',
};

function renderPage(pageName: string, options: PageOptions): string | null {
  if (pageName === 'blood-pressure') return renderBloodPressurePage(options);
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
  const html = renderPage(posix.basename(request.path), parsePageOptions(request));
  if (html === null) response.sendStatus(404);
  else response.set(RESPONSE_HEADERS).send(html);
});
