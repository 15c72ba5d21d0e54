import type { NameScope } from '../publicNames/publicNames';
import type { EmptyPayload } from './emptyPayload';

export interface SetAnonymityInput {
  isAnonymous: boolean;
}

export interface NameTarget {
  scope: NameScope;
  targetId: string;
}

export interface ReportNameInput extends NameTarget {
  /** The name in the reported row. It is stored only if a ranking still has it for the target. */
  label?: string;
}

export interface PublicNameCallables {
  setAnonymity: { input: SetAnonymityInput; result: EmptyPayload };
  reportName: { input: ReportNameInput; result: EmptyPayload };
}
