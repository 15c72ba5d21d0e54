import lockfile from '../../functions/package-lock.json';
import { dependencies, devDependencies } from '../../functions/package.json';

it('locks the dependencies that functions/package.json declares', () => {
  const locked = lockfile.packages[''];
  expect([locked.dependencies, locked.devDependencies]).toEqual([dependencies, devDependencies]);
});
