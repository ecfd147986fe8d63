/** `npm test`: the app's unit and screen tests, then the server's and the end-to-end tests together. */
import concurrently from 'concurrently';

import { PYTHON_PATH, SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './environment';
import { checkPrerequisites, prepareDatabase, runCommand } from './prerequisites';

checkPrerequisites();
prepareDatabase();
runCommand('jest', []);

// Jest uses every core. These two leave some idle, and use separate databases.
const { result } = concurrently(
  [
    {
      command: `"${PYTHON_PATH}" -m pytest --quiet --cov`,
      cwd: SERVER_DIRECTORY,
      env: SERVER_ENVIRONMENT,
    },
    { command: 'playwright test --project=e2e', env: SERVER_ENVIRONMENT },
  ],
  { group: true, prefix: 'none' },
);
result.catch(() => process.exit(1));
