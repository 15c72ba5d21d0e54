import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { storeMunicipalities } from './storeMunicipalities';

async function loadMunicipalities(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!values.project || filePath === undefined || positionals.length > 1) {
    throw new Error('usage: npm run load:municipalities -- --project <project id> <file>');
  }

  // The decoder drops a byte-order mark, and rejects Shift_JIS instead of garbling the names.
  const json = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  const municipalityCount = await storeMunicipalities(firestore, JSON.parse(json));
  console.log(`Loaded ${municipalityCount} municipalities into ${values.project}`);
}

loadMunicipalities().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
