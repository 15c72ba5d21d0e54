/** Omits 0, O, 1 and I, which are easily misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

// A Japanese keyboard types the hyphen key as U+30FC, which NFKC leaves unchanged.
const CODE_SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30fc]/g;
const INTEGER_PATTERN = /^(\d+|\d{1,3}([,、]\d{3})+)$/;
const DECIMAL_PATTERN = /^\d+(\.\d*)?$/;

export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim();
}

export function normalizeCode(text: string): string {
  return normalizeText(text).replace(CODE_SEPARATORS, '').toUpperCase();
}

/** Splits a code or card number into space-separated groups of four characters. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Parses digits with optional thousands separators. Returns NaN for any other text. */
export function parseInteger(text: string): number {
  const normalizedText = normalizeText(text);
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/\D/g, '')) : NaN;
}

/** Parses digits with an optional decimal point or decimal comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const normalizedText = normalizeText(text).replace(/[,、。]/, '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
