/** Writes server/openapi.json from the server's routes, and the app's API types from that file. */
import { execFileSync, execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './environment';

const openApi = execFileSync(PYTHON_PATH, ['-m', 'cornerpost', 'export-openapi'], {
  cwd: SERVER_DIRECTORY,
});
writeFileSync('server/openapi.json', openApi);
execSync(
  'openapi-typescript server/openapi.json --default-non-nullable false --output lib/api/schema.d.ts',
  { stdio: 'inherit' },
);
