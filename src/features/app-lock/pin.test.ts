import { createTestServices } from '../../../dev/testing/create-test-services';
import { savePin, verifyPin } from './pin';

let services;
let uptimeMs;
beforeEach(async () => {
  services = createTestServices();
  uptimeMs = 10_000_000;
  services.screenPrivacy.getUptimeMs = () => uptimeMs;
  await savePin(services, 'pin', '2468');
});

const failAttempts = count =>
  Promise.all(
    Array.from({ length: count }, () => verifyPin(services, 'pin', '1111')),
  );
const isAccepted = async (pin = '2468') =>
  (await verifyPin(services, 'pin', pin)).isCorrect;

it('accepts the PIN after four failures', async () => {
  await failAttempts(4);
  expect(await isAccepted()).toBe(true);
});

it.each([
  [59_999, false],
  [60_000, true],
])(
  'after five failures and %i ms, acceptance is %s',
  async (elapsedMs, expected) => {
    await failAttempts(5);
    uptimeMs += elapsedMs;
    expect(await isAccepted()).toBe(expected);
  },
);

it('ignores a changed clock', async () => {
  await failAttempts(5);
  services.clock.setNow('2030-01-01');
  expect(await isAccepted()).toBe(false);
});

it('keeps the lockout through a reboot', async () => {
  await failAttempts(5);
  uptimeMs = 20_000;
  expect(await verifyPin(services, 'pin', '2468')).toMatchObject({
    isCorrect: false,
    lockoutMs: 40_000,
  });
});

it('locks again at the next failure after a lockout', async () => {
  await failAttempts(5);
  uptimeMs += 60_000;
  expect((await failAttempts(1))[0].lockoutMs).toBe(60_000);
});

it('clears the count on success', async () => {
  await failAttempts(4);
  await isAccepted();
  expect((await failAttempts(1))[0].attemptsLeft).toBe(4);
});

it('clears the count after an hour', async () => {
  await failAttempts(4);
  uptimeMs += 3_600_000;
  expect((await failAttempts(1))[0].attemptsLeft).toBe(4);
});

it('keeps a PIN when the keychain deletes the item and then fails to write it', async () => {
  const { setSecret, deleteSecret } = services.secretStore;
  services.secretStore.setSecret = (name, value) =>
    name === 'pin'
      ? deleteSecret(name).then(() => Promise.reject(new Error('write failed')))
      : setSecret(name, value);
  await expect(savePin(services, 'pin', '9753')).rejects.toThrow();
  services.secretStore.setSecret = setSecret;
  expect(await isAccepted('9753')).toBe(true);
});
