import { runStaffProcess } from '../../staff/runStaffProcess';
import { CommandError } from '../../staff/runtime/CommandError';
import { EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from '../emulators/addresses';

void runStaffProcess({
  defaultProjectId: PROJECT_ID,
  async connectToProject(projectId) {
    // The Admin SDK would retry for minutes.
    await fetch(`http://${EMULATOR_HOST}:${FIRESTORE_PORT}`).catch(() => {
      throw new CommandError('The Firestore emulator is not running. Start it with npm run dev.');
    });
    const { createEmulatorContext } = await import('../emulators/adminContext');
    return createEmulatorContext(projectId);
  },
});
