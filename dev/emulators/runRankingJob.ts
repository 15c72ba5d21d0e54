import { getFunctionUrl } from './addresses';

/** The Functions emulator never fires a schedule, but runs its function at this address. */
export async function runRankingJob(): Promise<void> {
  // The reply has no CORS headers, so a browser sees status 0 whatever the outcome.
  const request = { method: 'POST', mode: 'no-cors' } as const;
  const { status } = await fetch(getFunctionUrl('computeRankings-0'), request);
  if (status >= 400) throw new Error(`computeRankings replied with status ${status}`);
}
