import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './chromium';
import { PYTHON_PATH, SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './environment';
import { isPortListening } from './ports';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs a command to its end, and exits with its status if it fails. */
export function runCommand(command: string, args: string[], cwd?: string): void {
  const env = { ...process.env, ...SERVER_ENVIRONMENT };
  const { status } = spawnSync(command, args, { cwd, env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** Exits with one line that names the fix when a prerequisite is missing. */
export function checkPrerequisites(): void {
  if (!existsSync(path.join(path.dirname(PYTHON_PATH), 'alembic'))) {
    exitWithMessage(
      'The server packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt',
    );
  }
  if (!findChromium()) {
    exitWithMessage('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

export async function checkPorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortListening(port)) {
      exitWithMessage(`Port ${port} is in use. Stop the process that \`lsof -i :${port}\` lists.`);
    }
  }
}

/** Applies the migrations and loads server/data. Both commands report an unusable DATABASE_URL. */
export function prepareDatabase(): void {
  runCommand(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], SERVER_DIRECTORY);
  runCommand(PYTHON_PATH, ['-m', 'cornerpost', 'load-data'], SERVER_DIRECTORY);
}
