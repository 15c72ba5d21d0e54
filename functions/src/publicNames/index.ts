import { boolean, object, string } from 'yup';
import { NAME_SCOPES } from '../../../src/domain/publicNames/publicNames';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineSignedInCallable } from '../runtime/callable';
import { handleReportName } from './reportName';
import { handleSetAnonymity } from './setAnonymity';

export const setAnonymity = defineSignedInCallable(
  object({ isAnonymous: boolean().required() }),
  handleSetAnonymity,
);

export const reportName = defineSignedInCallable(
  object({ scope: string().required().oneOf(NAME_SCOPES), targetId: documentIdSchema }),
  handleReportName,
);
