import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AUTH_PORT, EMULATOR_HOST, FIRESTORE_PORT } from './addresses';

/** Returns the id of an emulator project that has no data yet. */
export function createProjectId(): string {
  return `demo-${randomUUID().slice(0, 13)}`;
}

function getProjectUrl(port: number, projectId: string): string {
  return `http://${EMULATOR_HOST}:${port}/emulator/v1/projects/${projectId}`;
}

/** Applies this checkout's `firestore.rules`, also on emulators that another checkout started. */
export async function uploadRules(projectId: string): Promise<void> {
  const files = [{ content: readFileSync('firestore.rules', 'utf8') }];
  const response = await fetch(`${getProjectUrl(FIRESTORE_PORT, projectId)}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files } }),
  });
  if (!response.ok) throw new Error(`firestore.rules was refused: ${await response.text()}`);
}

/** Deletes the project's documents and Auth users from the emulators. */
export async function clearProject(projectId: string): Promise<void> {
  const urls = [
    `${getProjectUrl(FIRESTORE_PORT, projectId)}/databases/(default)/documents`,
    `${getProjectUrl(AUTH_PORT, projectId)}/accounts`,
  ];
  await Promise.all(urls.map((url) => fetch(url, { method: 'DELETE' })));
}
