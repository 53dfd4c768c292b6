import { useState } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormSetValue,
} from 'react-hook-form';
import type { AiInput, AiToolId } from '@/api/types';
import { useOnOpen } from '@/features/catalog/catalog-context';
import type { LocalFile } from '@/services/files';
import { type AiTool, useAiTool } from './use-ai-tool';

export interface AiForm<
  Id extends AiToolId,
  Values extends FieldValues = FieldValues,
> {
  tool: AiTool<Id>;
  control: Control<Values>;
  setValue: UseFormSetValue<Values>;
  attachment: LocalFile | null;
  setAttachment(file: LocalFile | null): void;
  submit(): void;
}

/** The form of an AI tool, refilled from its last run. `buildInput` is needed when the values are not the job's input as they are. */
export function useAiForm<
  Id extends AiToolId,
  Values extends FieldValues = Required<AiInput<Id>>,
>(
  id: Id,
  defaultValues: NoInfer<Values>,
  buildInput: (
    values: Values,
    attachment: LocalFile | null,
  ) => AiInput<Id> = values => values as unknown as AiInput<Id>,
): AiForm<Id, Values> {
  const tool = useAiTool(id);
  const { control, handleSubmit, setValue } = useForm<Values>({
    defaultValues: (tool.request?.formValues ??
      defaultValues) as DefaultValues<Values>,
  });
  const [attachment, setAttachment] = useState(
    tool.request?.attachment ?? null,
  );

  // Sent content fills the attachment, or the field named `text`.
  useOnOpen(({ content }) => {
    if (content && 'file' in content) {
      tool.showForm();
      setAttachment(content.file);
    } else if (content?.type === 'text') {
      tool.showForm();
      setAttachment(null);
      (setValue as unknown as UseFormSetValue<{ text: string }>)(
        'text',
        content.text,
      );
    }
  });

  const submit = handleSubmit(formValues =>
    tool.generate({
      input: buildInput(formValues, attachment),
      formValues,
      attachment,
    }),
  );
  return { tool, control, setValue, attachment, setAttachment, submit };
}

/** A `buildInput` for tools that read either typed text or the attachment. */
export function preferAttachment<Values extends { text: string }>(
  values: Values,
  attachment: LocalFile | null,
): Values {
  return attachment ? { ...values, text: '' } : values;
}
