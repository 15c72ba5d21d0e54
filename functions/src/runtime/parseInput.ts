import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { createRefusal } from './refusal';

const MAX_NESTING_DEPTH = 8;
const LONE_SURROGATE = /\p{Surrogate}/u;

export const MALFORMED_PAYLOAD_MESSAGE = `input has a lone surrogate, an @type field or more than ${MAX_NESTING_DEPTH} levels`;

/**
 * Firestore cannot encode a lone surrogate. The callable protocol's decoder throws on an unknown
 * `@type`, and overflows the stack on deep nesting.
 */
export function isMalformedPayload(value: unknown, depth = 0): boolean {
  if (typeof value === 'string') return LONE_SURROGATE.test(value);
  if (typeof value !== 'object' || value === null) return false;
  if (depth === MAX_NESTING_DEPTH || '@type' in value) return true;
  return Object.values(value).some((child) => isMalformedPayload(child, depth + 1));
}

/** Refuses with `invalid_argument` unless `data` matches `schema` exactly. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  data: unknown,
): InferType<Schema> {
  if (isMalformedPayload(data)) throw createRefusal('invalid_argument', MALFORMED_PAYLOAD_MESSAGE);
  try {
    return schema.noUnknown().validateSync(data ?? {}, { strict: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // yup's own message quotes the value, and payloads must not reach replies or logs.
    const message = `${error.path || 'input'} failed the ${error.type} check`;
    throw createRefusal('invalid_argument', message);
  }
}
