import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { exitWithMessage, type Ports } from './environment';

const children = new Set<ChildProcess>();

// Each child leads a process group, so that the processes it forked end with it.
process.on('exit', () => {
  for (const child of children) {
    try {
      process.kill(-child.pid!, 'SIGKILL');
    } catch {
      // The group has already ended.
    }
  }
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

/** Starts a process whose output is prefixed with `name`. When it ends, all the others do too. */
export function startProcess(
  name: string,
  command: string,
  parameters: string[],
  options: SpawnOptions = {},
): void {
  const child = spawn(command, parameters, {
    ...options,
    detached: true,
    stdio: 'pipe',
  });
  children.add(child);
  for (const input of [child.stdout!, child.stderr!]) {
    createInterface({ input }).on(
      'line',
      line => line.trim() && console.log(`[${name}] ${line}`),
    );
  }
  child.on('close', code =>
    exitWithMessage(`${name} exited with code ${code}.`),
  );
}

export async function requireFreePorts(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() =>
      exitWithMessage(
        `Port ${port} is in use. Set ${name}, or PORT_OFFSET to move all ports.`,
      ),
    );
    await once(probe.close(), 'close');
  }
}
