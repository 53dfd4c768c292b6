import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Linking } from 'react-native';
import { MINI_APPS } from '@/mini-apps/registry';
import { App } from '../../App';
import { storeSession } from '../stand-ins/stored-state';
import { createTestServices } from './create-test-services';

/** The body of `GET /me`, by default for a Free user whose trial has ended. */
export function createTestUser(overrides = {}) {
  const planId = overrides.planId ?? 'free';
  return {
    id: '7b0c1d52-0000-4000-8000-000000000001',
    email: 'mia@sundry.test',
    displayName: 'Mia',
    planId,
    effectivePlanId: planId,
    renewsAt: null,
    trialEndsAt: '2027-01-04T12:00:00Z',
    willRenew: planId !== 'free',
    subscriptionStore: '',
    familyId: null,
    familyRenewsAt: null,
    hasFamilyInvite: false,
    monthlyAiCredits: 10,
    aiCreditsUsed: 0,
    aiCreditsPeriodStart: '2027-03-01',
    aiCreditsResetAt: '2027-04-01T00:00:00Z',
    createdAt: '2026-12-28T12:00:00Z',
    ...overrides,
  };
}

/** Renders the real App, opened by the deep link `path`. Without `user` it is a guest's. */
export async function renderApp({
  path = '',
  user = null,
  services = createTestServices(),
  isOnboarded = true,
} = {}) {
  if (isOnboarded) {
    await storeSession(services, user && { token: 'test-token', user });
  }
  // Transforming a mini-app's modules can take longer than a findBy query waits.
  await MINI_APPS.find(({ id }) => path.startsWith(`apps/${id}`))?.loadScreen();
  Linking.getInitialURL.mockResolvedValue(path ? `sundry://${path}` : null);
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return services;
}

export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Deletes a row through its accessibility action, as a swipe would. */
export async function deleteRow(name) {
  const row = await screen.findByRole('button', { name });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
}
