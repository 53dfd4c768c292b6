import HistoryIcon from 'lucide-react-native/icons/history';
import PencilIcon from 'lucide-react-native/icons/pencil';
import React from 'react';
import { View } from 'react-native';
import type { AiResult, AiToolId } from '@/api/types';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import type { ResultPresenter } from '@/features/catalog/contributions';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useRootNavigation } from '@/features/catalog/routes';
import { useCommonTranslate } from '@/i18n/common';
import { GenerateFooter } from './GenerateFooter';
import { useTranslate } from './locales';
import { ResultActions } from './ResultActions';
import { RunProgress } from './RunProgress';
import { isRunActive } from './runs-slice';
import type { AiForm } from './use-ai-form';

interface AiToolScreenProps<Id extends AiToolId> {
  form: Pick<AiForm<Id>, 'tool' | 'submit'>;
  presenter: ResultPresenter<AiResult<Id>>;
  description?: string;
  submitLabel?: string;
  /** False while a required attachment is missing. */
  canSubmit?: boolean;
  /** The form's fields. */
  children: React.ReactNode;
}

/** Moves between a tool's form, its progress and its result. */
export function AiToolScreen<Id extends AiToolId>({
  form: { tool, submit },
  presenter,
  description,
  submitLabel,
  canSubmit = true,
  children,
}: AiToolScreenProps<Id>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const navigation = useRootNavigation();
  const miniApp = useCurrentMiniApp();
  const { run, request, result } = tool;

  // The keys give each phase its own scroll position.
  if (isRunActive(run)) {
    return (
      <MiniAppScreen
        key="progress"
        footer={
          <Button
            variant="secondary"
            label={tCommon('cancel')}
            onPress={tool.showForm}
          />
        }
      >
        <RunProgress run={run} />
      </MiniAppScreen>
    );
  }

  if (run && request && result) {
    const attachmentName = request.attachment?.name;
    const entry = {
      id: run.id,
      miniAppId: tool.id,
      result,
      file: run.file,
      attachmentName: attachmentName ?? null,
      ...presenter.summarize(result),
    };
    return (
      <MiniAppScreen
        key="result"
        actions={
          <IconButton
            icon={PencilIcon}
            label={tCommon('edit')}
            onPress={tool.showForm}
          />
        }
        footer={
          <ResultActions
            entry={entry}
            isSavedAutomatically={presenter.isSavedAutomatically}
            onRegenerate={() => tool.generate(request)}
          />
        }
      >
        <presenter.View
          result={result}
          file={run.file}
          attachment={request.attachment ?? undefined}
          attachmentName={attachmentName}
          onChange={tool.changeResult}
        />
      </MiniAppScreen>
    );
  }

  return (
    <MiniAppScreen
      key="form"
      actions={
        <IconButton
          icon={HistoryIcon}
          label={t('history')}
          onPress={() => navigation.navigate('History', { miniAppId: tool.id })}
        />
      }
      footer={
        <GenerateFooter
          run={run}
          label={submitLabel}
          isDisabled={!canSubmit}
          onGenerate={submit}
        />
      }
    >
      {!!description && (
        <View className="flex-row items-center gap-3 pb-1">
          <MiniAppIcon miniApp={miniApp} size={48} />
          <Text tone="muted" className="flex-1">
            {description}
          </Text>
        </View>
      )}
      {children}
    </MiniAppScreen>
  );
}
