import React, { useEffect, useEffectEvent, useState } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { LocalFile } from '@/services/files';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { GenerateFooter } from '@/templates/ai/GenerateFooter';
import { isRunActive } from '@/templates/ai/runs-slice';
import { useAiTool } from '@/templates/ai/use-ai-tool';
import { useTranslate } from './locales';

interface MealEstimatorProps {
  onEstimate(items: Schemas['MealItem'][]): void;
}

/** Turns a description or a photo into items, which the form lets the user correct. */
export function MealEstimator({
  onEstimate,
}: MealEstimatorProps): React.JSX.Element {
  const t = useTranslate();
  const tool = useAiTool('calorie-tracker');
  const [description, setDescription] = useState('');
  const [attachment, setAttachment] = useState<LocalFile | null>(null);

  const takeResult = useEffectEvent(() => {
    if (tool.result) {
      onEstimate(tool.result.items);
      tool.showForm();
    }
  });
  useEffect(() => takeResult(), [tool.result]);

  const estimateMeal = (): void =>
    tool.generate({ input: { description }, formValues: {}, attachment });
  return (
    <>
      <TextField
        label={t('description')}
        placeholder={t('descriptionPlaceholder')}
        value={description}
        onChangeText={setDescription}
        maxLength={1000}
      />
      <AttachmentField
        kind="photo"
        value={attachment}
        onChange={setAttachment}
      />
      {isRunActive(tool.run) ? (
        <Button
          variant="secondary"
          label={t('estimating')}
          isBusy
          onPress={estimateMeal}
        />
      ) : (
        <GenerateFooter
          run={tool.run}
          label={t('estimate')}
          isDisabled={!attachment && description.trim() === ''}
          onGenerate={estimateMeal}
        />
      )}
    </>
  );
}
