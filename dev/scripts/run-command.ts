import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { ROOT_DIRECTORY } from '../runner/environment';

/** Returns the command's standard output. Throws when it fails. */
export function runCommand(
  command: string,
  parameters: string[],
  options: ExecFileSyncOptions = {},
): string {
  return String(
    execFileSync(command, parameters, {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      maxBuffer: 64 * 1024 * 1024,
      ...options,
    }),
  );
}
