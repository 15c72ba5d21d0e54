import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import type { AnyObjectSchema, InferType } from 'yup';
import { FUNCTIONS_REGION } from '../../../src/domain/api/callables';
import type { EpochMs } from '../../../src/domain/dates';
import type { UserDocument } from '../firestore/userDocument';
import { confirmRedemption } from '../transfer/confirmRedemption';
import { readCurrentUser } from './currentUser';
import { isMalformedPayload, MALFORMED_PAYLOAD_MESSAGE, parseInput } from './parseInput';
import { RateLimiter } from './RateLimiter';
import { createRefusal } from './refusal';
import {
  createServerContext,
  type Caller,
  type CallerContext,
  type ServerContext,
} from './serverContext';

/** An instance serves 80 requests at once. Each has its own rate limits, so their number is bounded. */
export const HTTPS_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** Covers a few reads and writes and a small reply. */
export const DEFAULT_CALL_COST = 25;

/** The context of a request whose session the wrapper has checked against the user document. */
export interface OwnerContext extends CallerContext {
  /** Read outside any transaction. To modify the user, call `readCurrentUser` inside one. */
  user: UserDocument;
}

/** A function form supplies `now` to a schema whose bounds depend on the date. */
type SchemaSource<Schema> = Schema | ((now: EpochMs) => Schema);
type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

interface CallableOptions<Input> {
  /** The most that a call can cost, as a number of Firestore reads. The rate limit charges it. */
  estimateCost?: (input: Input) => number;
}

/** `onCall` decodes the payload before its handler runs, and reports a failure as `internal`. */
function addPayloadCheck<Result>(callable: Callable<Result>): Callable<Result> {
  async function handleRequest(
    ...[request, response]: Parameters<Callable<Result>>
  ): Promise<void> {
    if (!isMalformedPayload(request.body?.data)) return callable(request, response);
    const refusal = createRefusal('invalid_argument', MALFORMED_PAYLOAD_MESSAGE);
    response.status(refusal.httpErrorCode.status).json({ error: refusal });
  }
  return Object.assign(handleRequest, callable);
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
  const callable = onCall<unknown, Promise<Result>>(HTTPS_OPTIONS, async (request) => {
    const context = createServerContext();
    const schema = typeof schemaSource === 'function' ? schemaSource(context.now) : schemaSource;
    return handler(context, parseInput(schema, request.data), getCaller(request));
  });
  return addPayloadCheck(callable);
}

/**
 * Defines a callable that needs an ID token. The handler checks the session itself, because it
 * accepts a missing or deleted user, or reads the user in its own transaction.
 */
export function defineSignedInCallable<Schema extends AnyObjectSchema, Result>(
  schemaSource: SchemaSource<Schema>,
  handler: (context: CallerContext, input: InferType<Schema>) => Promise<Result>,
  { estimateCost = () => DEFAULT_CALL_COST }: CallableOptions<InferType<Schema>> = {},
): Callable<Result> {
  const rateLimiter = new RateLimiter();
  return definePublicCallable(schemaSource, async (context, input, caller) => {
    // Not session_revoked: the SDK omits the token when a refresh fails, which is transient.
    if (caller === null) throw new HttpsError('unauthenticated', 'ID token is missing');
    if (!rateLimiter.tryConsumeTokens(caller.userId, estimateCost(input), context.now)) {
      throw createRefusal('rate_limited', 'the caller exceeded the call rate of this function');
    }
    const callerContext = { ...context, ...caller };
    await confirmRedemption(callerContext);
    return handler(callerContext, input);
  });
}

/** Defines a callable that only the account's current phone may call. This is the default choice. */
export function defineOwnerCallable<Schema extends AnyObjectSchema, Result>(
  schemaSource: SchemaSource<Schema>,
  handler: (context: OwnerContext, input: InferType<Schema>) => Promise<Result>,
  options?: CallableOptions<InferType<Schema>>,
): Callable<Result> {
  return defineSignedInCallable(
    schemaSource,
    async (context, input) => handler({ ...context, user: await readCurrentUser(context) }, input),
    options,
  );
}
