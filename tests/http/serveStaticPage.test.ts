import { getFunctionUrl } from '../../dev/emulators/addresses';
import { renderPrivacyPage } from '../../functions/src/staticPages/privacyPage';

function requestPage(path, { method = 'GET', headers = {} } = {}) {
  const url = getFunctionUrl(`serveStaticPage/${path}`);
  return fetch(url, { method, redirect: 'manual', headers: { connection: 'close', ...headers } });
}

async function readPage(path, headers = {}) {
  return (await requestPage(path, { headers })).text();
}

describe('serveStaticPage', () => {
  it.each([
    ['blood-pressure', '*', '家庭で血圧を測りましょう'],
    ['blood-pressure/', 'fr', '家庭で血圧を測りましょう'],
    ['blood-pressure', 'en-GB,en;q=0.9', 'Measure your blood pressure at home'],
    ['blood-pressure?lang=en', 'ja', 'Measure your blood pressure at home'],
    ['join?code=W4RK8N2P', '*', 'グループへの招待'],
    ['privacy', '*', 'プライバシーポリシー'],
    ['privacy?lang=en', '*', 'Privacy policy'],
  ])('serves %s with Accept-Language %s as "%s"', async (path, acceptedLanguages, heading) => {
    const html = await readPage(path, { 'accept-language': acceptedLanguages });
    expect(html).toContain(`<h1>${heading}</h1>`);
  });

  it.each([
    'upper-arm cuff',
    'Sit for 1–2 minutes',
    'Within an hour of waking',
    'After the toilet',
    'Before medicine and breakfast',
    'Before bed',
    'two readings each time',
    '135/85',
    'five days or more',
  ])('states "%s" on the blood pressure page', async (fact) => {
    expect(await readPage('blood-pressure?lang=en')).toContain(fact);
  });

  it('redirects app-store to APP_STORE_URL', async () => {
    const { status, headers } = await requestPage('app-store');
    expect([status, headers.get('location')]).toEqual([302, 'https://apps.apple.example/sanpoint']);
  });

  it('names the configured prefecture in the privacy policy', async () => {
    expect(await readPage('privacy')).toContain('山口県は、');
  });

  it('links deletion requests to the configured address', async () => {
    expect(await readPage('privacy')).toContain('href="mailto:sanpoint@pref.example?');
  });

  it('uses only the light colours when theme is light', async () => {
    const html = await readPage('blood-pressure?theme=light');
    expect(new Set(html.match(/color-scheme: \w+/g))).toEqual(new Set(['color-scheme: light']));
  });

  it('ignores invalid parameter values', async () => {
    const html = await readPage('privacy?lang=<b>&theme=blue&scale=1e9');
    expect(html).toBe(await readPage('privacy'));
  });

  it('allows no script', async () => {
    const { headers } = await requestPage('blood-pressure');
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none'; style-src 'unsafe-inline'",
    );
  });

  it.each([
    ['GET', 'privacy?scale[toString]=1', 400],
    ['GET', 'privacy?theme[]=dark', 400],
    ['GET', 'join?code=W4RK8N2P&code=W4RK8N2P', 400],
    ['GET', 'unknown', 404],
    ['POST', 'privacy', 405],
  ])('answers %s %s with %i', async (method, path, status) => {
    expect((await requestPage(path, { method })).status).toBe(status);
  });

  it('escapes the parameters of the privacy policy', () => {
    const html = renderPrivacyPage(
      { language: 'en', colorScheme: null, textScale: 1 },
      { prefecture: { name: '県', nameEn: '<b>Prefecture' }, contactEmail: '"><b>@pref.example' },
    );
    expect(html).toContain('&lt;b&gt;Prefecture');
    expect(html).not.toContain('<b>');
  });
});
