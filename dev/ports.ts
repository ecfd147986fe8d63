import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 1000;

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Does not keep the process alive. */
export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isPortListening(port))) await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
}
