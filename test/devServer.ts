import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const BINARY_PATH = path.join(SERVER_DIRECTORY, 'bin/devserver');
const STARTUP_TIMEOUT_MS = 60_000;
const START_TIME = '2027-06-01T12:00:00Z';

/** Returns the URL of `databaseName` on the PostgreSQL server of DATABASE_URL. */
function getDatabaseUrl(databaseName: string) {
  const baseUrl = process.env.DATABASE_URL ?? 'postgres:///';
  return baseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function dropDatabase(databaseName: string) {
  const options = ['--if-exists', '--force', `--maintenance-db=${getDatabaseUrl('postgres')}`];
  execFileSync('dropdb', [...options, databaseName]);
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export function buildDevServer() {
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev/cmd/devserver'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the built dev server on a new database and a free port, with its clock at START_TIME. */
export async function startDevServer({ isSeeded = false } = {}) {
  const databaseName = `understudy_app_test_${randomBytes(8).toString('hex')}`;
  const address = `127.0.0.1:${await findFreePort()}`;
  const apiUrl = `http://${address}`;
  const child = spawn(BINARY_PATH, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HTTP_ADDR: address,
      PUBLIC_URL: apiUrl,
      SEED_DATABASE: String(isSeeded),
    },
  });
  const exited = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop() {
    child.kill('SIGKILL');
    await exited;
    dropDatabase(databaseName);
  }

  async function isReady() {
    if (child.exitCode !== null) throw new Error(`exit code ${child.exitCode}`);
    return fetch(`${apiUrl}/readyz`).then(
      (response) => response.ok,
      () => false,
    );
  }

  try {
    await waitUntil(isReady, STARTUP_TIMEOUT_MS);
  } catch (error) {
    child.kill('SIGKILL');
    throw new Error(`The dev server did not start:\n${output}`, { cause: error });
  }
  // The seed is dated relative to the system clock.
  if (!isSeeded) {
    await fetch(`${apiUrl}/dev/clock`, {
      method: 'PUT',
      body: JSON.stringify({ now: START_TIME }),
    });
  }
  return { apiUrl, stop };
}
