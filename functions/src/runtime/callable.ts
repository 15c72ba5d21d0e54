import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { FUNCTIONS_REGION } from '../../../src/domain/api/callables';
import type { EpochMs } from '../../../src/domain/dates';
import type { UserDocument } from '../firestore/userDocument';
import { confirmRedemption } from '../transfer/confirmRedemption';
import { readCurrentUser } from './currentUser';
import { createRefusal } from './refusal';
import {
  createServerContext,
  type Caller,
  type CallerContext,
  type ServerContext,
} from './serverContext';

/** The context of a request whose session the wrapper has checked against the user document. */
export interface OwnerContext extends CallerContext {
  /** Read outside any transaction. To modify the user, call `readCurrentUser` inside one. */
  user: UserDocument;
}

/** A function form supplies `now` to a schema whose bounds depend on the date. */
type SchemaSource<Schema> = Schema | ((now: EpochMs) => Schema);
type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

function parseInput<Schema extends AnyObjectSchema>(
  schemaSource: SchemaSource<Schema>,
  data: unknown,
  now: EpochMs,
): InferType<Schema> {
  const schema = typeof schemaSource === 'function' ? schemaSource(now) : schemaSource;
  try {
    return schema.noUnknown().validateSync(data ?? {}, { strict: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // yup's own message quotes the value, and payloads must not reach replies or logs.
    const message = `${error.path || 'input'} failed the ${error.type} check`;
    throw createRefusal('invalid_argument', message);
  }
}

function getCaller({ auth }: CallableRequest): Caller | null {
  if (auth === undefined) return null;
  return { userId: auth.uid, tokenVersion: auth.token.tokenVersion ?? 0 };
}

/** Defines a callable that needs no sign-in. */
export function definePublicCallable<Schema extends AnyObjectSchema, Result>(
  schemaSource: SchemaSource<Schema>,
  handler: (
    context: ServerContext,
    input: InferType<Schema>,
    caller: Caller | null,
  ) => Promise<Result>,
): Callable<Result> {
  return onCall<unknown, Promise<Result>>({ region: FUNCTIONS_REGION }, async (request) => {
    const context = createServerContext();
    return handler(
      context,
      parseInput(schemaSource, request.data, context.now),
      getCaller(request),
    );
  });
}

/**
 * Defines a callable that needs an ID token. The handler checks the session itself, because it
 * accepts a missing or deleted user, or reads the user in its own transaction.
 */
export function defineSignedInCallable<Schema extends AnyObjectSchema, Result>(
  schemaSource: SchemaSource<Schema>,
  handler: (context: CallerContext, input: InferType<Schema>) => Promise<Result>,
): Callable<Result> {
  return definePublicCallable(schemaSource, async (context, input, caller) => {
    // Not session_revoked: the SDK omits the token when a refresh fails, which is transient.
    if (caller === null) throw new HttpsError('unauthenticated', 'ID token is missing');
    const callerContext = { ...context, ...caller };
    await confirmRedemption(callerContext);
    return handler(callerContext, input);
  });
}

/** Defines a callable that only the account's current phone may call. This is the default choice. */
export function defineOwnerCallable<Schema extends AnyObjectSchema, Result>(
  schemaSource: SchemaSource<Schema>,
  handler: (context: OwnerContext, input: InferType<Schema>) => Promise<Result>,
): Callable<Result> {
  return defineSignedInCallable(schemaSource, async (context, input) =>
    handler({ ...context, user: await readCurrentUser(context) }, input),
  );
}
