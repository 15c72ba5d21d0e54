import { listEraYears } from './japaneseEra';

it('returns Showa 33 for 1958', () => {
  expect(listEraYears(1958)).toEqual([{ era: 'showa', eraYear: 33 }]);
});

it('returns both eras for 1989', () => {
  expect(listEraYears(1989)).toEqual([
    { era: 'showa', eraYear: 64 },
    { era: 'heisei', eraYear: 1 },
  ]);
});
