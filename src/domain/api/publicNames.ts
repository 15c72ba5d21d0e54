import type { NameScope } from '../publicNames/publicNames';
import type { EmptyPayload } from './emptyPayload';

export interface SetAnonymityInput {
  isAnonymous: boolean;
}

export interface ReportNameInput {
  scope: NameScope;
  targetId: string;
}

export interface PublicNameCallables {
  setAnonymity: { input: SetAnonymityInput; result: EmptyPayload };
  reportName: { input: ReportNameInput; result: EmptyPayload };
}
