/** `npm run dev` */
import { startBackend } from './backend';
import { readPorts, ROOT_DIRECTORY } from './environment';
import { startPreviewServer } from './preview-server';
import { requireFreePorts, startProcess } from './processes';

async function startDevelopment(): Promise<void> {
  const ports = readPorts();
  await requireFreePorts(ports);
  await startBackend(ports, 'development');
  startProcess(
    'metro',
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'start',
      '--host',
      '127.0.0.1',
      '--port',
      String(ports.METRO_PORT),
      '--no-interactive',
    ],
    { cwd: ROOT_DIRECTORY },
  );
  await startPreviewServer(ports, 'watch');

  const previewUrl = `http://127.0.0.1:${ports.PREVIEW_PORT}`;
  console.log('Building the preview. The first build takes about a minute.');
  await fetch(
    `${previewUrl}/dev/preview/index.bundle?platform=web&lazy=false&dev=true`,
  );
  console.log(`
Sundry is running. Ctrl-C ends it.

  Preview  ${previewUrl}
  API      http://127.0.0.1:${ports.API_PORT}
  Inbox    http://127.0.0.1:${ports.STAND_IN_PORT}/messages
  Metro    http://127.0.0.1:${ports.METRO_PORT} (npm run android, npm run ios)

Sign in with any address; the code appears beside the preview. Test logins are <account>@sundry.test:
  trial, free, free-exhausted, starter, pro, premium, premium-family-full
To skip sign-in: ${previewUrl}/?account=pro&data=sample
`);
}

startDevelopment();
