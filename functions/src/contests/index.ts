import { object } from 'yup';
import { documentIdSchema } from '../../../src/domain/validation';
import { pageIndexSchema } from '../rankings/pageIndexSchema';
import { defineOwnerCallable, defineSignedInCallable } from '../runtime/callable';
import { handleEnterContest, handleWithdrawFromContest } from './contestEntry';
import { handleGetContest } from './contestStatus';
import { handleGetTeamRanking } from './getTeamRanking';
import { handleListContests } from './listContests';

const contestInputSchema = object({ contestId: documentIdSchema });

export const listContests = defineOwnerCallable(object(), handleListContests);

export const getContest = defineOwnerCallable(contestInputSchema, handleGetContest);

export const getTeamRanking = defineOwnerCallable(
  contestInputSchema.shape({ pageIndex: pageIndexSchema }),
  handleGetTeamRanking,
);

export const enterContest = defineSignedInCallable(contestInputSchema, handleEnterContest);

export const withdrawFromContest = defineSignedInCallable(
  contestInputSchema,
  handleWithdrawFromContest,
);
