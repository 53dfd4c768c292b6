import { spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import {
  buildServerEnvironment,
  type Ports,
  PYTHON,
  SERVER_DIRECTORY,
} from './environment';
import { startProcess } from './processes';

async function waitUntilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    await setTimeout(200);
  }
}

/** Prepares the database, then starts the API, the worker and the stand-ins. Tests get a new database of their own. */
export async function startBackend(
  ports: Ports,
  mode: 'development' | 'test',
): Promise<void> {
  const isTest = mode === 'test';
  const env = buildServerEnvironment({
    ...ports,
    ...(isTest && { DATABASE_SUFFIX: '_e2e', FORCE_STAND_INS: 'true' }),
  });
  const options = { cwd: SERVER_DIRECTORY, env };
  const { status } = spawnSync(
    PYTHON,
    ['-m', 'dev.prepare', ...(isTest ? ['--reset'] : [])],
    { ...options, stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(1);
  }

  const apiParameters = [
    'config.asgi:application',
    '--port',
    String(ports.API_PORT),
    '--log-level',
    'warning',
  ];
  const workerParameters = [
    '-A',
    'config',
    '--quiet',
    'worker',
    '--queues',
    'jobs,maintenance',
    '--concurrency',
    '3',
    '--beat',
    '--schedule',
    `var/beat-${mode}`,
    '--without-mingle',
    '--without-gossip',
  ];
  startProcess('stand-ins', PYTHON, ['-m', 'dev.stand_ins'], options);
  startProcess(
    'api',
    PYTHON,
    ['-m', 'uvicorn', ...apiParameters, ...(isTest ? [] : ['--reload'])],
    options,
  );
  startProcess('worker', PYTHON, ['-m', 'celery', ...workerParameters], {
    ...options,
    env: {
      ...env,
      DATABASE_POOL: 'false',
      C_FORCE_ROOT: 'true',
      PYTHONWARNINGS: 'ignore:::celery.platforms',
    },
  });
  await waitUntilAnswering(`http://127.0.0.1:${ports.API_PORT}/health`);
  await waitUntilAnswering(`http://127.0.0.1:${ports.STAND_IN_PORT}/messages`);
}
