import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSession } from './session-slice';

/** Returns a function that runs `action` now or, without a session, after the user has signed in. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const isSignedIn = useSession().status === 'active';
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (isSignedIn) {
        action?.();
      }
    }, [isSignedIn]),
  );

  return action => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('SignIn');
    }
  };
}
