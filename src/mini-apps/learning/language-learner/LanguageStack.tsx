import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { SLIDE_UP_OPTIONS, STACK_OPTIONS } from '@/features/catalog/routes';
import { CourseScreen } from './CourseScreen';
import { LessonScreen } from './LessonScreen';
import { QuizScreen } from './quiz/QuizScreen';
import type { LanguageRoutes } from './routes';

const Stack = createNativeStackNavigator<LanguageRoutes>();

export function LanguageStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Course" component={CourseScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} />
      <Stack.Screen
        name="Quiz"
        component={QuizScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </Stack.Navigator>
  );
}
