import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import React, { type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/Skeleton';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { PromptField } from '../ai/PromptField';
import { FormScreen } from '../tracker/FormScreen';
import { careerApi } from './api';
import { useTranslate } from './locales';
import type { CareerProfile } from './schema';

type CareerRoutes = { CareerTool: undefined; CareerProfile: undefined };

const Stack = createNativeStackNavigator<CareerRoutes>();
const EMPTY_PROFILE: CareerProfile = {
  name: '',
  contact: '',
  experience: '',
  education: '',
  skills: '',
};

function ProfileScreen(): React.JSX.Element {
  const t = useTranslate();
  const { data: profile } = careerApi.useGetCareerProfileQuery();
  const [saveProfile] = careerApi.useSaveCareerProfileMutation();
  const form = useForm({ defaultValues: profile ?? EMPTY_PROFILE });
  const { control } = form;
  return (
    <FormScreen
      title={t('profile')}
      form={form}
      onSave={values => saveProfile(values).unwrap()}
    >
      <PromptField
        control={control}
        name="name"
        label={t('name')}
        maxLength={100}
      />
      <PromptField
        control={control}
        name="contact"
        label={t('contact')}
        placeholder={t('contactPlaceholder')}
        maxLength={300}
        isOptional
      />
      <PromptField
        control={control}
        name="experience"
        label={t('experience')}
        placeholder={t('experiencePlaceholder')}
        maxLength={12_000}
        multiline
      />
      <PromptField
        control={control}
        name="education"
        label={t('education')}
        maxLength={3000}
        isOptional
        multiline
      />
      <PromptField
        control={control}
        name="skills"
        label={t('skills')}
        maxLength={2000}
        isOptional
      />
    </FormScreen>
  );
}

export interface CareerToolProps {
  profile: CareerProfile;
  /** Shows the profile, and opens its form. */
  profileCard: React.ReactNode;
}

interface CareerStackProps {
  Tool: ComponentType<CareerToolProps>;
}

/** Shows `Tool` once the user has a profile, and asks for one before that. */
export function CareerStack({ Tool }: CareerStackProps): React.JSX.Element {
  const t = useTranslate();
  const miniApp = useCurrentMiniApp();
  const {
    data: profile,
    error,
    refetch,
  } = careerApi.useGetCareerProfileQuery();

  const renderTool = ({
    navigation,
  }: NativeStackScreenProps<CareerRoutes, 'CareerTool'>): React.JSX.Element => {
    const editProfile = (): void => navigation.navigate('CareerProfile');
    if (profile === undefined) {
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
    if (profile === null) {
      return (
        <MiniAppScreen>
          <EmptyState
            icon={miniApp.icon}
            color={getMiniAppColor(miniApp)}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button label={t('createProfile')} onPress={editProfile} />
          </EmptyState>
        </MiniAppScreen>
      );
    }
    const profileCard = (
      <RowGroup>
        <ListRow
          leading={<Avatar name={profile.name.trim()} />}
          title={profile.name}
          subtitle={t('editProfile')}
          hasChevron
          onPress={editProfile}
        />
      </RowGroup>
    );
    return <Tool profile={profile} profileCard={profileCard} />;
  };

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CareerTool">{renderTool}</Stack.Screen>
      <Stack.Screen
        name="CareerProfile"
        component={ProfileScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
