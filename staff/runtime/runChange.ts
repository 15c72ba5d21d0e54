import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from './auditLog';
import {
  APPLIED_NOTICE,
  PREVIEW_NOTICE,
  type ApplyOption,
  type StaffContext,
} from './StaffContext';

interface Change {
  /** An imperative sentence, which is true of both the preview and the applied change. */
  summary: string;
  auditDetails: DocumentData;
}

/** Rolls back the transaction of a preview. */
class PreviewRollback extends Error {}

/**
 * Runs `writeChange` in a transaction, and commits it with an audit entry only under `--apply`. A
 * preview therefore makes exactly the checks that the change does.
 */
export async function runChange(
  context: StaffContext,
  { apply }: ApplyOption,
  writeChange: (transaction: Transaction) => Promise<Change>,
): Promise<void> {
  const { firestore, terminal } = context;
  try {
    const appliedSummary = await firestore.runTransaction(async (transaction) => {
      const { summary, auditDetails } = await writeChange(transaction);
      if (!apply) throw new PreviewRollback(summary);
      writeAuditEntry(context, transaction, auditDetails);
      return summary;
    });
    terminal.printLine(`${appliedSummary}\n${APPLIED_NOTICE}`);
  } catch (error) {
    if (!(error instanceof PreviewRollback)) throw error;
    terminal.printLine(`${error.message}\n${PREVIEW_NOTICE}`);
  }
}
