/** @jsxImportSource react */
import React, { useEffect, useState } from 'react';
import { FAKE_OUTCOMES, type FakeOutcome } from '../stand-ins/fake-billing';
import {
  BIOMETRICS_OUTCOMES,
  type BiometricsOutcome,
} from '../stand-ins/fake-device-security';
import type { PreviewServices } from './create-preview-services';
import type { PreviewParameters } from './parameters';

const CHOICES = {
  account: [
    'guest',
    'trial',
    'free',
    'free-exhausted',
    'starter',
    'pro',
    'premium',
    'premium-family-full',
  ],
  locale: ['en', 'de'],
  permissions: ['granted', 'denied'],
  data: ['sample', 'large'],
};
const REFRESH_INTERVAL_MS = 2000;

interface Message {
  to: string;
  subject: string;
}

interface PanelProps {
  services: PreviewServices;
  parameters: PreviewParameters;
}

/** Drives the stand-ins, and shows the inbox and the scheduled notifications. */
export function Panel({ services, parameters }: PanelProps): React.JSX.Element {
  const [messages, setMessages] = useState<Message[]>([]);
  useEffect(() => {
    const loadMessages = (): Promise<void> =>
      fetch('/inbox/messages')
        .then(response => response.json())
        .then(setMessages, () => setMessages([]));
    const interval = setInterval(loadMessages, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const reloadWith = (name: string, value: string): void => {
    location.search = String(
      new URLSearchParams({ ...parameters, [name]: value }),
    );
  };

  return (
    <>
      <h2>Stand-ins</h2>
      {Object.entries(CHOICES).map(([name, values]) => (
        <label key={name}>
          {name}
          <select
            value={parameters[name as keyof typeof CHOICES] ?? ''}
            onChange={event => reloadWith(name, event.target.value)}
          >
            <option disabled value="" />
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        airplane mode
        <input
          type="checkbox"
          defaultChecked={!services.network.isOnline}
          onChange={event => services.network.setOnline(!event.target.checked)}
        />
      </label>
      <input
        placeholder="Show the camera a code, then Enter"
        onKeyDown={event =>
          event.key === 'Enter' &&
          services.camera.showCode(event.currentTarget.value)
        }
      />
      <input
        placeholder="Dictate a sentence, then Enter"
        onKeyDown={event =>
          event.key === 'Enter' &&
          services.speechRecognizer.dictateText(event.currentTarget.value)
        }
      />
      <label>
        biometrics
        <select
          onChange={event =>
            (services.deviceAuthentication.biometrics = event.target
              .value as BiometricsOutcome)
          }
        >
          {BIOMETRICS_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <label>
        purchase
        <select
          onChange={event =>
            (services.billing.outcome = event.target.value as FakeOutcome)
          }
        >
          {FAKE_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <button onClick={() => services.billing.approvePendingPurchase()}>
        Approve the pending purchase
      </button>
      <h2>Inbox</h2>
      {messages.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages.slice(0, 5).map((message, index) => (
        <p key={index}>
          <b>{message.subject}</b>
          <br />
          {message.to}
        </p>
      ))}
      <h2>Scheduled notifications</h2>
      {services.notifications.scheduled.length === 0 && <p>None.</p>}
      {services.notifications.scheduled.slice(0, 5).map(notification => (
        <button
          key={notification.id}
          onClick={() => services.notifications.tapNotification(notification)}
        >
          {new Date(notification.triggerAt).toLocaleString()} ·{' '}
          {notification.title}
        </button>
      ))}
    </>
  );
}
