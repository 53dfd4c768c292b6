import React from 'react';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { getMiniAppColor, useCurrentMiniApp } from '../catalog/catalog-context';

interface CodePlaceholderProps {
  message: string;
  height: number;
}

/** Holds the code's space, so that the form does not move when it appears. */
export function CodePlaceholder({
  message,
  height,
}: CodePlaceholderProps): React.JSX.Element {
  const miniApp = useCurrentMiniApp();
  return (
    <Card
      className="items-center justify-center gap-3"
      style={{ minHeight: height }}
    >
      <IconCircle
        icon={miniApp.icon}
        color={getMiniAppColor(miniApp)}
        size={72}
      />
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
