import React, { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayVisibilityContext } from '@/components/overlay-visibility';
import { useLanguage } from '@/i18n/translations';
import { useCurrentMiniApp } from '../catalog/catalog-context';
import { AutoLock } from './AutoLock';
import { LockScreen } from './LockScreen';
import { IsUnlockedContext } from './use-unlocked-query';

/** Shows a mini-app after authentication. Once opened it stays mounted, hidden, so that locking discards no typed text. */
export function AppLock({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const title = useCurrentMiniApp().name[useLanguage()];
  const [status, setStatus] = useState<'initial' | 'unlocked' | 'locked'>(
    'initial',
  );
  const isUnlocked = status === 'unlocked';

  const lockApp = (): void => {
    Keyboard.dismiss();
    setStatus('locked');
  };
  return (
    <AutoLock isActive={isUnlocked} onLock={lockApp}>
      <View
        aria-hidden={!isUnlocked}
        collapsable={false}
        style={isUnlocked ? styles.visible : styles.hidden}
      >
        <IsUnlockedContext.Provider value={isUnlocked}>
          <OverlayVisibilityContext.Provider value={isUnlocked}>
            {status !== 'initial' && children}
          </OverlayVisibilityContext.Provider>
        </IsUnlockedContext.Provider>
      </View>
      {!isUnlocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen title={title} onUnlock={() => setStatus('unlocked')} />
        </View>
      )}
    </AutoLock>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
