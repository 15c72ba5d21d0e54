import { renderPrivacyPage } from './privacyPage';

const OPERATOR = {
  prefecture: { name: '山口県', nameEn: 'Yamaguchi Prefecture' },
  contactEmail: 'sanpoint@pref.example',
};

it.each([
  ['ja', /14日後に削除します.+アプリから取り消せます/],
  ['en', /14 days later.+cancel it in the app/],
])(
  'states in %s that an emailed deletion is delayed and can be cancelled',
  (language, expected) => {
    const html = renderPrivacyPage({ language, colorScheme: null, textScale: 1 }, OPERATOR);
    expect(html.split('id="deletion"')[1]).toMatch(expected);
  },
);
