import { spawnSync } from 'node:child_process';
import { createStaffProject, readCollection } from '../support/staff/staffCommands';
import { writeCsv } from '../support/staff/temporaryFiles';

// The Admin SDK of `npm run staff` finds the emulators through this process's environment.
it.each(['staff', 'dev:staff'])(
  'npm run %s applies the valid rows and exits with 1',
  async (script) => {
    const context = await createStaffProject();
    const filePath = writeCsv(['店舗名,住所,特典', 'みかん堂,萩市1,粗品', '湯の宿,長門市2,']);
    const { projectId } = context.auth.app.options;

    const { status } = spawnSync(
      'npm',
      ['run', script, '--', 'import', 'shops', filePath, '--apply', '--project', projectId],
      { env: process.env },
    );

    expect({ status, shops: await readCollection(context, 'shops') }).toMatchObject({
      status: 1,
      shops: [{ name: 'みかん堂' }],
    });
  },
);
