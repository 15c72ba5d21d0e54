/** The seeded resident with months of history. */
export const DEMO_RESIDENT_ID = 'demo-resident';

/** The join code of the demo resident's group. */
export const DEMO_JOIN_CODE = 'W4RK8N2P';
