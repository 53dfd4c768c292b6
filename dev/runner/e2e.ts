/** The servers behind Playwright: a new database, the real backend and one prebuilt preview. */
import { startBackend } from './backend';
import { E2E_PORTS } from './environment';
import { startPreviewServer } from './preview-server';
import { requireFreePorts } from './processes';

async function startTestServers(): Promise<void> {
  await requireFreePorts(E2E_PORTS);
  await startBackend(E2E_PORTS, 'test');
  await startPreviewServer(E2E_PORTS, 'prebuilt');
}

startTestServers();
