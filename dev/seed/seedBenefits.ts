import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { getFiscalYear, toDateKey } from '../../src/domain/dates';
import { listDemoShops } from './demoShops';

const TIERS = {
  bronze: { name: 'ブロンズ', nameEn: 'Bronze', minPoints: 300 },
  silver: { name: 'シルバー', nameEn: 'Silver', minPoints: 1000 },
  gold: { name: 'ゴールド', nameEn: 'Gold', minPoints: 2000 },
};

export async function seedBenefits({ firestore, now }: ServerContext): Promise<void> {
  const validUntil = `${getFiscalYear(toDateKey(now)) + 1}-03-31`;
  const batch = firestore.batch();
  for (const [id, tier] of Object.entries(TIERS)) {
    batch.set(firestore.doc(`tiers/${id}`), { ...tier, validUntil });
  }
  for (const { id, ...shop } of listDemoShops()) batch.set(firestore.doc(`shops/${id}`), shop);
  await batch.commit();
}

/** Adds tiers that count one fiscal year's points, and whose cards last until the following June. */
export async function seedYearlyTiers(
  { firestore }: ServerContext,
  fiscalYear: number,
): Promise<void> {
  const fields = { fiscalYear, validUntil: `${fiscalYear + 1}-06-30` };
  await Promise.all(
    Object.entries(TIERS).map(([id, tier]) =>
      firestore.doc(`tiers/${id}${fiscalYear}`).set({ ...tier, ...fields }),
    ),
  );
}
