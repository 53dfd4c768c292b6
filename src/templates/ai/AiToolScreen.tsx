import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import React, { type ComponentType } from 'react';
import { View } from 'react-native';
import type { AiResult, AiToolId } from '@/api/types';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import type { ResultViewProps } from '@/features/catalog/contributions';
import { MiniAppIcon } from '@/features/catalog/MiniAppIcon';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useRootNavigation } from '@/features/catalog/routes';
import { useCommonTranslate } from '@/i18n/common';
import { GenerateFooter } from './GenerateFooter';
import { useTranslate } from './locales';
import { ResultActions } from './ResultActions';
import { RunProgress } from './RunProgress';
import { isRunActive } from './runs-slice';
import type { AiTool } from './use-ai-tool';

export interface ResultSummary {
  /** For History. */
  title: string;
  /** For Copy, Share and Send to. */
  text: string;
}

interface AiToolScreenProps<Id extends AiToolId> {
  tool: AiTool<Id>;
  description: string;
  ResultView: ComponentType<ResultViewProps<AiResult<Id>>>;
  summarizeResult(result: AiResult<Id>): ResultSummary;
  /** Validates the form and calls `tool.generate`. */
  onSubmit(): void;
  /** The form's fields. */
  children: React.ReactNode;
}

/** Moves between a tool's form, its progress and its result. */
export function AiToolScreen<Id extends AiToolId>({
  tool,
  description,
  ResultView,
  summarizeResult,
  onSubmit,
  children,
}: AiToolScreenProps<Id>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const navigation = useRootNavigation();
  const miniApp = useCurrentMiniApp();
  const { run, request, result } = tool;

  if (isRunActive(run)) {
    return (
      <MiniAppScreen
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
      attachmentName: attachmentName ?? null,
      ...summarizeResult(result),
    };
    return (
      <MiniAppScreen
        actions={
          <IconButton
            icon={Pencil}
            label={tCommon('edit')}
            onPress={tool.showForm}
          />
        }
        footer={
          <ResultActions
            entry={entry}
            onRegenerate={() => tool.generate(request)}
          />
        }
      >
        <ResultView result={result} attachmentName={attachmentName} />
      </MiniAppScreen>
    );
  }

  return (
    <MiniAppScreen
      actions={
        <IconButton
          icon={History}
          label={t('history')}
          onPress={() => navigation.navigate('History', { miniAppId: tool.id })}
        />
      }
      footer={<GenerateFooter run={run} onGenerate={onSubmit} />}
    >
      <View className="flex-row items-center gap-3 pb-1">
        <MiniAppIcon miniApp={miniApp} size={48} />
        <Text tone="muted" className="flex-1">
          {description}
        </Text>
      </View>
      {children}
    </MiniAppScreen>
  );
}
