import { compare, validate } from 'compare-versions';
import { object, string } from 'yup';

/** The `config/app` document, which staff edit by hand. */
export const appConfigDocumentSchema = object({
  minimumVersion: string()
    .nullable()
    .matches(/^\d{1,4}(\.\d{1,4}){1,2}$/),
});

/** A missing or malformed `minimumVersion` blocks nobody. */
export function isUpdateRequired(appVersion: string, minimumVersion?: string | null): boolean {
  if (!minimumVersion || !validate(minimumVersion)) return false;
  return compare(appVersion, minimumVersion, '<');
}
