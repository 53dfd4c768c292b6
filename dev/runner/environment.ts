import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32'
    ? '.venv/Scripts/python.exe'
    : '.venv/bin/python',
);

const DEFAULT_PORTS = {
  API_PORT: 8000,
  STAND_IN_PORT: 8025,
  SMTP_PORT: 8026,
  METRO_PORT: 8081,
  PREVIEW_PORT: 8082,
};

export type Ports = typeof DEFAULT_PORTS;

/** Each port comes from the variable of its name, or is its default plus PORT_OFFSET. */
export function readPorts(extraOffset = 0): Ports {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [
      name,
      Number(process.env[name] ?? port + offset) + extraOffset,
    ]),
  ) as Ports;
}

/** Playwright's servers run beside those of `npm run dev`. */
export const E2E_PORTS = readPorts(10_000);

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function buildServerEnvironment(
  variables: Record<string, string | number> = {},
): NodeJS.ProcessEnv {
  if (!existsSync(PYTHON)) {
    exitWithMessage(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  const entries = Object.entries(variables).map(([name, value]) => [
    name,
    String(value),
  ]);
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    ...Object.fromEntries(entries),
  };
}
