import { randomUUID } from 'node:crypto';
import { AUTH_PORT, EMULATOR_HOST, FIRESTORE_PORT } from './addresses';

/** Returns the id of an emulator project that has no data yet. */
export function createProjectId(): string {
  return `demo-${randomUUID().slice(0, 13)}`;
}

/** Deletes the project's documents and Auth users from the emulators. */
export async function clearProject(projectId: string): Promise<void> {
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/${projectPath}/databases/(default)/documents`,
    `http://${EMULATOR_HOST}:${AUTH_PORT}/${projectPath}/accounts`,
  ];
  await Promise.all(urls.map((url) => fetch(url, { method: 'DELETE' })));
}
