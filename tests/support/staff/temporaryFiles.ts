import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'sanpoint-staff-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns an unused path in a directory that is deleted after the test file. */
export function createTemporaryPath(extension: string) {
  return path.join(directory, randomUUID() + extension);
}

export function writeTemporaryFile(extension: string, content: string | Uint8Array) {
  const filePath = createTemporaryPath(extension);
  writeFileSync(filePath, content);
  return filePath;
}

export function writeCsv(lines: string[]) {
  return writeTemporaryFile('.csv', lines.join('\n'));
}
