import FileUp from 'lucide-react-native/icons/file-up';
import React, { useMemo, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useShowError, useShowToast } from '@/components/Toast';
import { EncodingPicker } from '@/features/csv-import/EncodingPicker';
import { SkippedRows } from '@/features/csv-import/SkippedRows';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { useCsvFile } from '@/features/csv-import/use-csv-file';
import { useAppDispatch } from '@/store/store';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { flashcardApi, TAGS } from '../api';
import { useTranslate } from '../locales';
import type { FlashcardScreenProps } from '../routes';
import { importCards } from './import-cards';
import {
  detectLayout,
  type ImportedCard,
  parseCardRows,
  planImport,
} from './parse-card-file';

const PREVIEW_CARD_COUNT = 5;
const PACKAGE_NAME_PATTERN = /\.(apkg|colpkg)$/i;

export function CardImportScreen({
  navigation,
}: FlashcardScreenProps<'CardImport'>): React.JSX.Element {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const { file, errorMessage, task, pickFile, setEncoding } =
    useCsvFile(parseCardRows);
  const [hasHeader, setHasHeader] = useState(false);
  const isPackage = PACKAGE_NAME_PATTERN.test(file?.source.name ?? '');

  const plan = useMemo(() => {
    if (!file?.rows) {
      return undefined;
    }
    const layout = detectLayout(
      file.rows,
      file.source.name.replace(/(.)\.[^.]+$/, '$1'),
    );
    const firstRowIndex =
      layout.firstRowIndex + (hasHeader && !layout.isDeclared ? 1 : 0);
    return {
      ...planImport(file.rows, { ...layout, firstRowIndex }),
      isDeclared: layout.isDeclared,
    };
  }, [file, hasHeader]);

  const saveCards = async (cards: ImportedCard[]): Promise<void> => {
    const result = await task.runTask(control =>
      dispatch((_dispatch, _getState, { database, services }) =>
        importCards(
          database,
          cards,
          () => services.cryptography.generateUuid(),
          control,
        ),
      ),
    );
    if (result) {
      dispatch(flashcardApi.util.invalidateTags([...TAGS, 'AnyRecord']));
      showToast({ message: t('imported', { ...result }) });
      navigation.goBack();
    }
  };

  const renderFooter = (): React.JSX.Element => {
    if (task.progress !== null) {
      return (
        <TaskProgress
          label={t('importing')}
          progress={task.progress}
          onCancel={task.cancelTask}
        />
      );
    }
    return plan?.cards.length ? (
      <Button
        label={t('importCards', { count: plan.cards.length })}
        onPress={() => saveCards(plan.cards).catch(showError)}
      />
    ) : (
      <Button label={t('chooseFile')} onPress={pickFile} />
    );
  };

  return (
    <Screen title={t('import')} leading="close" footer={renderFooter()}>
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isPackage && <Banner tone="danger" message={t('ankiPackage')} />}
      {file && !isPackage ? (
        <EncodingPicker file={file} onChange={setEncoding} />
      ) : (
        <EmptyState
          icon={FileUp}
          color={CATEGORY_COLORS.learning}
          title={t('importTitle')}
          message={t('importMessage')}
        />
      )}
      {plan && (
        <>
          {plan.hasMedia && (
            <Banner tone="warning" message={t('mediaOmitted')} />
          )}
          {!plan.isDeclared && (
            <RowGroup>
              <SwitchRow
                title={t('hasHeader')}
                value={hasHeader}
                onChange={setHasHeader}
              />
            </RowGroup>
          )}
          {plan.cards.length === 0 ? (
            <Banner tone="danger" message={t('nothingToImport')} />
          ) : (
            <Section
              title={t('preview')}
              trailing={t('cards', { count: plan.cards.length })}
            >
              <RowGroup>
                {plan.cards.slice(0, PREVIEW_CARD_COUNT).map((card, index) => (
                  <ListRow
                    key={index}
                    title={card.front}
                    subtitle={card.back}
                    trailing={card.deckName}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
          <SkippedRows
            rows={plan.skippedRows}
            describeReason={reason => t(`skipReasons.${reason}`)}
          />
        </>
      )}
    </Screen>
  );
}
