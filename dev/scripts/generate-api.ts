/** Writes server/openapi.yaml, then the app's API types and its bundled plan table. */
import { writeFileSync } from 'node:fs';
import {
  buildServerEnvironment,
  PYTHON,
  SERVER_DIRECTORY,
} from '../runner/environment';
import { runCommand } from './run-command';

const TYPES_PATH = 'src/api/schema.generated.ts';
const PLANS_PATH = 'src/api/plans.generated.json';
const serverOptions = { cwd: SERVER_DIRECTORY, env: buildServerEnvironment() };

runCommand(
  PYTHON,
  [
    'manage.py',
    'spectacular',
    '--validate',
    '--fail-on-warn',
    '--file',
    'openapi.yaml',
  ],
  serverOptions,
);
writeFileSync(
  PLANS_PATH,
  runCommand(PYTHON, ['manage.py', 'export_plans'], serverOptions),
);
runCommand('npx', [
  'openapi-typescript',
  'server/openapi.yaml',
  '--output',
  TYPES_PATH,
  '--default-non-nullable=false',
]);
runCommand('npx', ['prettier', '--write', TYPES_PATH, PLANS_PATH]);
