import { en } from './en';
import { ja } from './ja';

function listPlaceholdersByKey(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholdersByKey(value, `${prefix}${key}.`);
    const names = [...value.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return [[prefix + key, new Set(names.filter((name) => name !== 'count'))]];
  });
}

it('has the same keys and placeholders in both languages', () => {
  expect(new Map(listPlaceholdersByKey(en))).toEqual(new Map(listPlaceholdersByKey(ja)));
});
