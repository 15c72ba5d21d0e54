import { TERMS_VERSION } from '../account/user';
import { hasAcceptedCurrentTerms, TERMS_REVISIONS } from './termsRevisions';

it('has a revision for each version from 2 to TERMS_VERSION', () => {
  const versions = Array.from({ length: TERMS_VERSION }, (_, index) => index + 1);
  expect([1, ...TERMS_REVISIONS.map(({ version }) => version)]).toEqual(versions);
});

describe('hasAcceptedCurrentTerms', () => {
  it.each([
    [-1, false],
    [0, true],
    [1, true],
  ])('at offset %d from TERMS_VERSION returns %s', (offset, expected) => {
    expect(hasAcceptedCurrentTerms({ termsVersion: TERMS_VERSION + offset })).toBe(expected);
  });

  it('treats an absent termsVersion as 1', () => {
    expect(hasAcceptedCurrentTerms({})).toBe(hasAcceptedCurrentTerms({ termsVersion: 1 }));
  });
});
