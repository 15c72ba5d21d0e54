import { string } from 'yup';

const MAX_URL_LENGTH = 2000;

/** An optional link that opens in the browser. Many municipal and shop sites have no https. */
export const webUrlSchema = string()
  .nullable()
  .max(MAX_URL_LENGTH)
  .matches(/^https?:\/\/[^\s/]\S*$/i, { name: 'webUrl', excludeEmptyString: true });

export const httpsUrlSchema = webUrlSchema.matches(/^https:/i, {
  name: 'httpsUrl',
  excludeEmptyString: true,
});
