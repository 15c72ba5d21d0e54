import type { Route } from 'playwright-core';
import { createEmulatorContext } from '../emulators/adminContext';
import { connectCallables, runCallable } from '../emulators/inProcessCallables';
import { clearProject, createProjectId, uploadRules } from '../emulators/projects';
import { URGENT_NOTICE_ID } from '../seed/seedNotices';
import { seedPrefecture } from '../seed/seedPrefecture';

/** Scenes have their own project, so they can share the emulators with tests and the preview. */
export const SCENE_PROJECT_ID = createProjectId();

connectCallables(SCENE_PROJECT_ID);

export async function seedSceneProject(): Promise<void> {
  await clearProject(SCENE_PROJECT_ID);
  await uploadRules(SCENE_PROJECT_ID);
  const context = createEmulatorContext(SCENE_PROJECT_ID);
  await seedPrefecture(context);
  // Otherwise every capture of Home would show its banner.
  await context.firestore.doc(`notices/${URGENT_NOTICE_ID}`).update({ isUrgent: false });
}

export async function fulfillCallable(route: Route): Promise<void> {
  const request = route.request();
  const reply = await runCallable({
    url: request.url(),
    body: request.postData() ?? '',
    authorization: request.headers().authorization ?? null,
  });
  await route.fulfill({ status: reply.status, json: await reply.json() });
}
