/** `npm test`: the server's tests, the app's unit and screen tests, then the end-to-end tests. */
import { PYTHON_PATH, SERVER_DIRECTORY } from './environment';
import { checkPrerequisites, prepareDatabase, runCommand } from './prerequisites';

checkPrerequisites();
prepareDatabase();
runCommand(PYTHON_PATH, ['-m', 'pytest', '--quiet', '--cov'], SERVER_DIRECTORY);
runCommand('jest', []);
runCommand('playwright', ['test', '--project=e2e']);
