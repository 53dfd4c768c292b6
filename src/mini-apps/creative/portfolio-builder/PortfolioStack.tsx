import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { PreviewScreen } from './page/PreviewScreen';
import { PortfolioScreen } from './PortfolioScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import type { PortfolioRoutes } from './routes';

const Stack = createNativeStackNavigator<PortfolioRoutes>();

export function PortfolioStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Portfolio" component={PortfolioScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen
        name="ProfileForm"
        component={ProfileFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <Stack.Screen
        name="ProjectForm"
        component={ProjectFormScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
