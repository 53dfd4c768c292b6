import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormTextField } from '@/components/TextField';
import { useServices } from '@/services/services-context';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { portfolioApi } from './api';
import { ImageField } from './ImageField';
import { LinkField } from './LinkField';
import { useTranslate } from './locales';
import type { PortfolioScreenProps } from './routes';
import { useDeleteProject } from './use-delete-project';

export function ProjectFormScreen({
  route,
}: PortfolioScreenProps<'ProjectForm'>): React.JSX.Element {
  const { project, initialFile } = route.params;
  const t = useTranslate();
  const { clock, cryptography } = useServices();
  const deleteProject = useDeleteProject();
  const [saveProject] = portfolioApi.useSavePortfolioProjectMutation();
  const form = useForm({
    defaultValues: {
      title: project?.title ?? '',
      description: project?.description ?? '',
      link: project?.link ?? '',
      images: project?.images ?? [],
    },
  });
  return (
    <FormScreen
      title={t(project ? 'editProject' : 'newProject')}
      form={form}
      // The time as position puts a new project last.
      onSave={values =>
        saveProject({
          ...values,
          title: values.title.trim(),
          id: project?.id ?? cryptography.generateUuid(),
          position: project?.position ?? clock.getNow().getTime(),
        }).unwrap()
      }
      onDelete={project && (() => deleteProject(project))}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('title')}
        maxLength={100}
        rules={{ validate: title => title.trim() !== '' || t('titleRequired') }}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('description')}
        multiline
        maxLength={2000}
      />
      <LinkField control={form.control} name="link" />
      <Controller
        control={form.control}
        name="images"
        render={({ field }) => (
          <ImageField
            value={field.value}
            initialFile={initialFile}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
