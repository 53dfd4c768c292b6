import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { STACK_OPTIONS } from '@/features/catalog/routes';
import type { NotesRoutes } from './routes';
import { useOwnerId } from './ownership';
import { NoteEditorScreen } from './screens/NoteEditorScreen';
import { NoteHistoryScreen } from './screens/NoteHistoryScreen';
import { NoteListScreen } from './screens/NoteListScreen';
import { NoteTrashScreen } from './screens/NoteTrashScreen';

const Stack = createNativeStackNavigator<NotesRoutes>();

export function NotesStack(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="NoteList" component={NoteListScreen} />
      {/* A change of account closes these screens. */}
      <Stack.Group navigationKey={`owner-${useOwnerId()}`}>
        <Stack.Screen
          name="NoteEditor"
          component={NoteEditorScreen}
          getId={({ params }) => params.id}
        />
        <Stack.Screen name="NoteHistory" component={NoteHistoryScreen} />
        <Stack.Screen name="NoteTrash" component={NoteTrashScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
