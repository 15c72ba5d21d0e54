import type { ServerContext } from '../../functions/src/runtime/serverContext';

export interface Terminal {
  printLine(text: string): void;
  /** For progress and errors, which are not part of a command's result. */
  printStatus(text: string): void;
}

export interface StaffContext extends ServerContext {
  /** Identifies the staff member in the audit log. */
  operator: string;
  commandName: string;
  terminal: Terminal;
}

export interface ApplyOption {
  /** Without it, a command only previews its change. */
  apply?: boolean;
}

export const EXIT_CODES = { success: 0, rowsRefused: 1, failure: 2 } as const;
export type ExitCode = (typeof EXIT_CODES)[keyof typeof EXIT_CODES];

export const PREVIEW_NOTICE = 'Preview only: nothing was changed. Add --apply to make the change.';
export const APPLIED_NOTICE = 'Applied.';
