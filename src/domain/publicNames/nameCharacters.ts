/** Characters that draw nothing. U+2800 is the blank braille pattern. */
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** Controls, lone surrogates, line separators, and characters that reorder the text around them. */
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Bidi_Control}]/u;
/** Vietnamese and Thai put two marks on a letter. More would overlap the neighbouring rows. */
const STACKED_MARKS = /[\p{Mn}\p{Me}]{3}/u;
const SPACES_AND_MARKS = /[\s\p{Mn}\p{Me}]/gu;

export function removeInvisibleCharacters(name: string): string {
  return name.replace(INVISIBLE_CHARACTERS, '');
}

export function hasValidCharacters(name: string): boolean {
  return !FORBIDDEN_CHARACTER.test(name) && !STACKED_MARKS.test(removeInvisibleCharacters(name));
}

export function countVisibleCharacters(name: string): number {
  return Array.from(removeInvisibleCharacters(name).replace(SPACES_AND_MARKS, '')).length;
}
