/** The seeded resident with months of history. */
export const DEMO_RESIDENT_ID = 'demo-resident';
