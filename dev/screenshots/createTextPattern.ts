import { WORD_JOINER } from '../../src/i18n/bindPhrases';

/** Matches `text` as `AppText` renders it: with word joiners, and with other or no white space. */
export function createTextPattern(text: string): RegExp {
  const characters = [...text.replace(/\s/g, '')];
  const escapedCharacters = characters.map((character) =>
    character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'),
  );
  return new RegExp(escapedCharacters.join(`[\\s${WORD_JOINER}]*`), 'i');
}
