import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { IssueCodeInput, IssuedCode } from '../../../src/domain/api/transfer';
import { DAY_MS } from '../../../src/domain/dates';
import { normalizeText } from '../../../src/domain/input';
import {
  TRANSFER_CODE_LENGTH,
  TRANSFER_CODE_LIFETIME_DAYS,
  type TransferCodeKind,
} from '../../../src/domain/transfer/transfer';
import { generateCode } from '../codes/generateCode';
import { readCurrentUser } from '../runtime/currentUser';
import type { CallerContext } from '../runtime/serverContext';
import {
  getTransferCodeRef,
  getUserCodesQuery,
  hashSecret,
  type TransferCodeDocument,
} from './transferCodes';

/** Bounds the documents of an account that issues recovery codes without confirming one. */
const MAX_UNCONFIRMED_CODE_COUNT = 10;

type CodeSnapshot = QueryDocumentSnapshot<TransferCodeDocument>;

/** Returns the oldest unconfirmed codes, whose removal leaves room for one more. */
function selectExcessCodes(codes: CodeSnapshot[]): CodeSnapshot[] {
  const getIssueTime = (code: CodeSnapshot): number =>
    code.data().unconfirmedSince?.toMillis() ?? 0;
  return codes
    .filter((code) => code.data().unconfirmedSince !== undefined)
    .sort((first, second) => getIssueTime(second) - getIssueTime(first))
    .slice(MAX_UNCONFIRMED_CODE_COUNT - 1);
}

/** A transfer code replaces the previous one at once; a recovery code, when it is confirmed. */
export async function handleIssueCode(
  context: CallerContext,
  kind: TransferCodeKind,
  { pin }: IssueCodeInput,
): Promise<IssuedCode> {
  const { firestore, userId, now } = context;
  const code = generateCode(TRANSFER_CODE_LENGTH);
  const codeRef = await getTransferCodeRef(firestore, code);
  const expiresAt = kind === 'transfer' ? now + TRANSFER_CODE_LIFETIME_DAYS * DAY_MS : null;
  const previousCodesQuery = getUserCodesQuery(firestore, userId).where('kind', '==', kind);

  await firestore.runTransaction(async (transaction) => {
    await readCurrentUser(context, transaction);
    const { docs: previousCodes } = await transaction.get(previousCodesQuery);

    const cancelledCodes = kind === 'transfer' ? previousCodes : selectExcessCodes(previousCodes);
    cancelledCodes.forEach(({ ref }) => transaction.delete(ref));
    transaction.create(codeRef, {
      kind,
      userId,
      pinHash: hashSecret(code, userId, normalizeText(pin)),
      expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt),
      used: false,
      failedAttemptCount: 0,
      revocationDeadline: null,
      ...(kind === 'recovery' && { unconfirmedSince: Timestamp.fromMillis(now) }),
    });
  });
  return { code, expiresAt };
}
