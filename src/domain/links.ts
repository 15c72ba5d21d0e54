import { string } from 'yup';
import { normalizeText } from './input';

const MAX_URL_LENGTH = 2000;
/** The shortest match of 10 to 12 digits, so that a following number or time is not included. */
const PHONE_NUMBER = /\+?\d(?:[ ()\-\u2010-\u2015\u2212\u30fc]{0,2}\d){9,11}?(?!\d)/;

/** An optional link that opens in the browser. Many municipal and shop sites have no https. */
export const webUrlSchema = string()
  .nullable()
  .max(MAX_URL_LENGTH)
  .matches(/^https?:\/\/[^\s/]\S*$/i, { name: 'webUrl', excludeEmptyString: true });

export const httpsUrlSchema = webUrlSchema.matches(/^https:/i, {
  name: 'httpsUrl',
  excludeEmptyString: true,
});

/** Returns a `tel:` URL for the first phone number in free text, or null if it has none. */
export function createPhoneUrl(text: string): string | null {
  const phoneNumber = PHONE_NUMBER.exec(normalizeText(text))?.[0];
  return phoneNumber === undefined ? null : `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;
}
