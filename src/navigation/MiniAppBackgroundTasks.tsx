import React from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLoaded } from '@/components/use-loaded';
import { useMiniApps } from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { useServices } from '@/services/services-context';

interface BackgroundTaskProps {
  miniApp: MiniAppManifest;
}

function BackgroundTask({ miniApp }: BackgroundTaskProps): React.ReactNode {
  const Task = useLoaded(miniApp.loadBackgroundTask);
  return Task && <Task />;
}

export function MiniAppBackgroundTasks(): React.ReactNode {
  const { crashReporter } = useServices();
  return useMiniApps()
    .filter(miniApp => miniApp.loadBackgroundTask)
    .map(miniApp => (
      <ErrorBoundary
        key={miniApp.id}
        fallback={null}
        onError={error => crashReporter.reportError(error)}
      >
        <BackgroundTask miniApp={miniApp} />
      </ErrorBoundary>
    ));
}
