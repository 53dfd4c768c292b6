/** The browser preview's entry. The page holds the phone; a wide window adds the panel. */
import React from 'react';
import { createRoot } from 'react-dom/client';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { App } from '../../App';
import { applyParameters } from './apply-parameters';
import {
  createPreviewServices,
  type PreviewServices,
} from './create-preview-services';
import { Panel } from './Panel';
import { readParameters } from './parameters';
import { confineToPhoneFrame } from './phone-frame';

declare global {
  interface Window {
    /** Lets Playwright drive the stand-ins. */
    previewServices: PreviewServices;
  }
}

async function startPreview(): Promise<void> {
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  confineToPhoneFrame();
  const { given, effective } = readParameters();
  const services = createPreviewServices(effective);
  window.previewServices = services;
  await applyParameters(services, given);
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
  if (matchMedia('(min-width: 900px)').matches) {
    createRoot(document.getElementById('panel')!).render(
      <Panel services={services} parameters={effective} />,
    );
  }
}

startPreview();
