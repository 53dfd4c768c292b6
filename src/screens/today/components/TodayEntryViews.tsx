import React from 'react';
import { Pressable } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { CheckButton } from '@/components/CheckButton';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import {
  getMiniAppColor,
  useMiniApp,
} from '@/features/catalog/catalog-context';
import type { WithMiniAppId } from '@/features/catalog/collect-contributions';
import type { TodayEntry } from '@/features/catalog/contributions';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { useRootNavigation } from '@/features/catalog/routes';
import { useRunTodayActionMutation } from '@/features/today/today-api';
import { useFormatters } from '@/i18n/translations';

interface TodayEntryProps {
  entry: WithMiniAppId<TodayEntry>;
}

function TodayAction({ entry }: TodayEntryProps): React.JSX.Element | null {
  const showError = useShowError();
  const [runTodayAction, { isLoading }] = useRunTodayActionMutation();
  const runAction = (): Promise<unknown> =>
    runTodayAction(entry).unwrap().catch(showError);
  if (entry.action?.type === 'checkbox') {
    return (
      <CheckButton
        label={entry.title}
        isChecked={entry.action.isChecked}
        onChange={runAction}
      />
    );
  }
  return entry.action ? (
    <Button
      variant="inline"
      label={entry.action.label}
      isDisabled={isLoading}
      onPress={runAction}
    />
  ) : null;
}

export function TodayRow({ entry }: TodayEntryProps): React.JSX.Element {
  const navigation = useRootNavigation();
  const miniApp = useMiniApp(entry.miniAppId)!;
  return (
    <ListRow
      leading={<MiniAppIcon miniApp={miniApp} />}
      title={entry.title}
      subtitle={entry.subtitle}
      subtitleTone={entry.isOverdue ? 'danger' : 'muted'}
      hasChevron={!entry.action}
      control={entry.action && <TodayAction entry={entry} />}
      onPress={() =>
        navigation.navigate('MiniApp', {
          id: miniApp.id,
          recordId: entry.recordId,
        })
      }
    />
  );
}

export function GoalCard({ entry }: TodayEntryProps): React.JSX.Element {
  const navigation = useRootNavigation();
  const { formatPercent } = useFormatters();
  const miniApp = useMiniApp(entry.miniAppId)!;
  const color = getMiniAppColor(miniApp);
  const progress = entry.progress ?? 0;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MiniApp', { id: miniApp.id })}
      className="min-w-[28%] flex-1 items-center rounded-card bg-card p-3 active:opacity-70"
    >
      <ProgressRing
        progress={progress}
        color={color}
        size={64}
        label={formatPercent(progress * 100)}
      >
        <Icon icon={miniApp.icon} color={color} />
      </ProgressRing>
      <Text weight="bold" isNumeric className="mt-2">
        {entry.title}
      </Text>
      <Text variant="secondary" tone="muted" className="text-center">
        {entry.subtitle}
      </Text>
    </Pressable>
  );
}
