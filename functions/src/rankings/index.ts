import { onSchedule } from 'firebase-functions/scheduler';
import { object } from 'yup';
import { FUNCTIONS_REGION } from '../../../src/domain/api/callables';
import { documentIdSchema } from '../../../src/domain/validation';
import { defineOwnerCallable } from '../runtime/callable';
import { createServerContext } from '../runtime/serverContext';
import { handleComputeRankings, RANKING_JOB_TIMEOUT_SECONDS } from './computeRankings';
import { handleGetRanking } from './getRanking';
import { pageIndexSchema } from './pageIndexSchema';

export const getRanking = defineOwnerCallable(
  object({ rankingId: documentIdSchema, pageIndex: pageIndexSchema }),
  handleGetRanking,
);

export const computeRankings = onSchedule(
  {
    region: FUNCTIONS_REGION,
    schedule: '0 * * * *',
    timeZone: 'Asia/Tokyo',
    memory: '1GiB',
    timeoutSeconds: RANKING_JOB_TIMEOUT_SECONDS,
    // `memory` is sized for one run, so an overlapping run needs another instance.
    concurrency: 1,
  },
  () => handleComputeRankings(createServerContext()),
);
