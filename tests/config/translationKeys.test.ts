import { readdirSync, readFileSync } from 'node:fs';
import { ja } from '../../src/i18n/ja';

/** Matches a quoted key such as 'home.goal', or a template such as `failure.${reason}`. */
const KEY_REFERENCE = /(?<=['`])\w+(\.(\w|\$\{[^}]+\})+)+(?=['`])/g;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? prefix + key.replace(/(_ordinal)?_(zero|one|two|few|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
}

function listKeyPatterns() {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  return source
    .match(KEY_REFERENCE)
    .map((reference) => new RegExp(`^${reference.replace(/\$\{[^}]+\}/g, '\\w+')}$`));
}

it('references every translation key in the source', () => {
  const patterns = listKeyPatterns();
  const unusedKeys = listKeys(ja).filter((key) => !patterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
