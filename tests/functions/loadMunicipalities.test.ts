import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { storeMunicipalities } from '../../scripts/storeMunicipalities';
import { createIsolatedContext } from '../support/server/contexts';

const HAGI = { id: '35204', name: '萩市', population: 44626 };
const UBE = { id: '35202', name: '宇部市', population: 162570 };

let firestore;
let directory;

async function readMunicipalities() {
  const { docs } = await firestore.collection('municipalities').get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

/** `createIsolatedContext` has set FIRESTORE_EMULATOR_HOST, which the command inherits. */
function runCommand(content, options = ['--project', firestore.projectId]) {
  const filePath = path.join(directory, 'municipalities.json');
  writeFileSync(filePath, content);
  const nodeArguments = ['--import', 'tsx', 'scripts/loadMunicipalities.ts', ...options, filePath];
  return promisify(execFile)(process.execPath, nodeArguments, { env: process.env });
}

beforeEach(() => {
  ({ firestore } = createIsolatedContext());
  directory = mkdtempSync(path.join(tmpdir(), 'municipalities-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('the load:municipalities command', () => {
  it('loads a file that starts with a byte-order mark', async () => {
    await runCommand(`\ufeff${JSON.stringify({ municipalities: [HAGI] })}`);
    expect(await readMunicipalities()).toEqual([HAGI]);
  });

  it('refuses a Shift_JIS file', async () => {
    await expect(runCommand(Buffer.from([0x22, 0x94, 0x8b, 0x22]))).rejects.toThrow(
      'not valid for encoding utf-8',
    );
  });

  it('has no default project', async () => {
    await expect(runCommand('{}', [])).rejects.toThrow('usage:');
  });
});

describe('storeMunicipalities', () => {
  it('replaces a listed municipality', async () => {
    await storeMunicipalities(firestore, { municipalities: [HAGI] });
    await storeMunicipalities(firestore, { municipalities: [{ ...HAGI, population: 42000 }] });
    expect(await readMunicipalities()).toEqual([{ ...HAGI, population: 42000 }]);
  });

  it('keeps an unlisted municipality', async () => {
    await storeMunicipalities(firestore, { municipalities: [UBE] });
    await storeMunicipalities(firestore, { municipalities: [HAGI] });
    expect(await readMunicipalities()).toEqual([UBE, HAGI]);
  });

  it.each([
    ['municipalities[1].population', { ...UBE, population: '162,570' }],
    ['municipalities[1].id', { ...UBE, id: 35202 }],
    ['municipalities[1].id', { ...UBE, id: '35/20/2' }],
    ['unknown fields: nameEN', { ...UBE, nameEN: 'Ube City' }],
    ['id 35204 appears more than once', HAGI],
  ])('reports "%s" and writes nothing', async (message, entry) => {
    await expect(storeMunicipalities(firestore, { municipalities: [HAGI, entry] })).rejects.toThrow(
      message,
    );
    expect(await readMunicipalities()).toEqual([]);
  });
});
