import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestFile,
  createTestServices,
} from '../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/render-app';

const QUEUED_JOB = {
  id: 'job-1',
  miniAppId: 'email-composer',
  status: 'queued',
  output: null,
};
const DONE_JOB = {
  ...QUEUED_JOB,
  status: 'done',
  result: { subject: 'The tap', body: 'Hello' },
};
const INSTRUCTIONS_LABEL = 'What should it say?';

async function openComposer(services = createTestServices()) {
  services.server.setRoute('POST /ai/jobs', QUEUED_JOB, 201);
  await renderApp({
    path: 'apps/email-composer',
    user: createTestUser(),
    services,
  });
  await typeText(INSTRUCTIONS_LABEL, 'Ask about the tap');
  return services;
}

async function startJob() {
  const services = await openComposer();
  await pressButton('Generate');
  return services;
}

function pushJob(server, job) {
  return act(async () => server.pushSocketMessage(job));
}

function listIdempotencyKeys(server) {
  return server
    .listRequests('POST /ai/jobs')
    .map(({ headers }) => headers['Idempotency-Key']);
}

it('shows text as it streams', async () => {
  const { server } = await startJob();
  await pushJob(server, { ...QUEUED_JOB, status: 'running', output: 'Dear' });
  expect(screen.getByText('Dear')).toBeOnTheScreen();
  await pushJob(server, DONE_JOB);
});

it('gets the result by polling when the socket is silent', async () => {
  const { server } = await startJob();
  server.setRoute('GET /ai/jobs/job-1', DONE_JOB);
  expect(await screen.findByText('The tap')).toBeOnTheScreen();
});

it('copies the subject and the body', async () => {
  const { server, clipboard } = await startJob();
  await pushJob(server, DONE_JOB);
  await pressButton('Copy');
  expect(clipboard.text).toBe('The tap\n\nHello');
});

it('keeps a job that ends after the screen was left', async () => {
  const { server } = await startJob();
  await pressButton('Back');
  await pushJob(server, DONE_JOB);
  await typeText(/^Search/, 'email composer');
  await pressButton('Email Composer');
  expect(await screen.findByText('The tap')).toBeOnTheScreen();
});

it('cancels the job on the server and returns to the filled form', async () => {
  const { server } = await startJob();
  await pressButton('Cancel');
  expect(server.listRequests('DELETE /ai/jobs/job-1')).toHaveLength(1);
  expect(screen.getByLabelText(INSTRUCTIONS_LABEL)).toHaveDisplayValue(
    'Ask about the tap',
  );
});

it('retries after 60 silent seconds with the same idempotency key', async () => {
  const { server, clock } = await startJob();
  clock.setNow(new Date(clock.getNow().getTime() + 63_000));
  await pressButton('Try again');
  await pushJob(server, DONE_JOB);
  const [firstKey, secondKey] = listIdempotencyKeys(server);
  expect(secondKey).toBe(firstKey);
});

it('regenerates with a new idempotency key', async () => {
  const { server } = await startJob();
  await pushJob(server, DONE_JOB);
  await pressButton('Regenerate');
  await pushJob(server, DONE_JOB);
  expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
});

it('shows the Paywall on a 402', async () => {
  const { server } = await openComposer();
  server.setRoute('POST /ai/jobs', { code: 'quota_exceeded' }, 402);
  await pressButton('Generate');
  expect(
    await screen.findByRole('heading', { name: /used all your AI credits/ }),
  ).toBeOnTheScreen();
});

it('keeps typed text through an expired session', async () => {
  const { server } = await openComposer();
  server.setRoute('POST /ai/jobs', {}, 401);
  await pressButton('Generate');
  await pressButton('Try again');
  await pressButton('Not now');
  expect(await screen.findByLabelText(INSTRUCTIONS_LABEL)).toHaveDisplayValue(
    'Ask about the tap',
  );
});

it("says You're offline when the connection drops", async () => {
  const { network } = await openComposer();
  await waitFor(() => network.setOnline(false));
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('refuses a file above 10 MB before uploading', async () => {
  const { filePicker } = await openComposer();
  filePicker.nextFiles = [
    createTestFile('big.pdf', Buffer.alloc(10 * 1024 * 1024 + 1)),
  ];
  await pressButton(/Attach/);
  await pressButton('Choose a file');
  expect(
    await screen.findByText(/larger than the 10 MB limit/),
  ).toBeOnTheScreen();
});

it('offers Settings when the camera is denied', async () => {
  const { permissions } = await openComposer();
  permissions.answer = 'denied';
  await pressButton(/Attach/);
  await pressButton('Take a photo');
  await pressButton('Settings');
  expect(permissions.openedSettingsCount).toBe(1);
});
