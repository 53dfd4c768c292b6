import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eye from 'lucide-react-native/icons/eye';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { Image, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError } from '@/components/Toast';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useCommonTranslate } from '@/i18n/common';
import { moveItem } from '@/lib/arrays';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { portfolioApi } from './api';
import { useTranslate } from './locales';
import type { Project } from './repository';
import type { PortfolioScreenProps } from './routes';
import { useDeleteProject } from './use-delete-project';

export function PortfolioScreen({
  navigation,
}: PortfolioScreenProps<'Portfolio'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const showError = useShowError();
  const deleteProject = useDeleteProject();
  const menu = [useExportAction(useCurrentMiniApp())];
  const {
    data: portfolio,
    error,
    refetch,
  } = portfolioApi.useGetPortfolioPageQuery();
  const [getPortfolio] = portfolioApi.useLazyGetPortfolioPageQuery();
  const [reorderProjects] = portfolioApi.useReorderPortfolioProjectsMutation();
  const [isReordering, setIsReordering] = useState(false);
  const openForm = (project?: Project): void =>
    navigation.navigate('ProjectForm', { project });

  useOnOpen(async ({ recordId, content }) => {
    const project =
      recordId &&
      (await getPortfolio()).data?.projects.find(({ id }) => id === recordId);
    if (project) {
      openForm(project);
    } else if (content?.type === 'image') {
      navigation.navigate('ProjectForm', { initialFile: content.file });
    }
  });

  if (!portfolio) {
    return (
      <MiniAppScreen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        )}
      </MiniAppScreen>
    );
  }
  const { profile, projects } = portfolio;
  const openProfile = (): void =>
    navigation.navigate('ProfileForm', { profile });
  if (!profile.name && projects.length === 0) {
    return (
      <MiniAppScreen menu={menu}>
        <EmptyState
          icon={LayoutTemplate}
          color={CATEGORY_COLORS.creative}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          <Button label={t('addProfile')} onPress={openProfile} />
        </EmptyState>
      </MiniAppScreen>
    );
  }

  const moveProject = (index: number, step: number): unknown =>
    reorderProjects(moveItem(projects, index, index + step).map(({ id }) => id))
      .unwrap()
      .catch(showError);

  const renderProject = (
    project: Project,
    index: number,
  ): React.JSX.Element => (
    <SwipeToDeleteRow
      key={project.id}
      title={project.title}
      subtitle={t('imageCount', { count: project.images.length })}
      leading={
        <View className="h-12 w-16 items-center justify-center overflow-hidden rounded-lg bg-fill">
          {project.images.length > 0 ? (
            <Image
              source={{ uri: project.images[0].file.uri }}
              resizeMethod="resize"
              className="h-full w-full"
            />
          ) : (
            <Icon icon={ImageIcon} />
          )}
        </View>
      }
      hasChevron={!isReordering}
      control={
        isReordering && (
          <>
            <IconButton
              icon={ArrowUp}
              label={t('moveUp', { title: project.title })}
              isDisabled={index === 0}
              onPress={() => moveProject(index, -1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('moveDown', { title: project.title })}
              isDisabled={index === projects.length - 1}
              onPress={() => moveProject(index, 1)}
            />
          </>
        )
      }
      onPress={() => openForm(project)}
      onDelete={() => deleteProject(project)}
    />
  );

  return (
    <MiniAppScreen
      menu={menu}
      footer={
        <Button
          icon={Eye}
          label={t('previewAndShare')}
          onPress={() => navigation.navigate('Preview')}
        />
      }
    >
      <RowGroup>
        <ListRow
          title={profile.name || t('addProfile')}
          subtitle={profile.headline}
          leading={<Avatar name={profile.name || undefined} size={52} />}
          hasChevron
          onPress={openProfile}
        />
      </RowGroup>
      <Section
        title={t('projects')}
        trailing={
          (projects.length > 1 || isReordering) && (
            <Button
              variant="inline"
              label={isReordering ? tCommon('done') : t('reorder')}
              onPress={() => setIsReordering(!isReordering)}
            />
          )
        }
      >
        <RowGroup>
          {projects.map(renderProject)}
          <Button
            variant="plain"
            icon={Plus}
            label={t('addProject')}
            onPress={() => openForm()}
          />
        </RowGroup>
      </Section>
    </MiniAppScreen>
  );
}
