import { runStaffProcess } from './runStaffProcess';

void runStaffProcess({
  async connectToProject(projectId) {
    const { createProjectContext } = await import('./runtime/createProjectContext');
    return createProjectContext(projectId);
  },
});
