import React, { useContext } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { ThemeProvider, useThemeScheme } from '@/theme/ThemeProvider';
import { OverlayVisibilityContext } from './overlay-visibility';

export interface OverlayProps {
  isOpen: boolean;
  onClose(): void;
  /** iOS only: the modal has left the screen. */
  onDismiss?(): void;
  children: React.ReactNode;
}

/** A themed modal over a scrim. A tap on the scrim or Android's back button closes it. */
export function Overlay({
  isOpen,
  onClose,
  onDismiss,
  label,
  children,
}: OverlayProps & { label?: string }): React.JSX.Element {
  const t = useCommonTranslate();
  const scheme = useThemeScheme();
  const isAllowed = useContext(OverlayVisibilityContext);
  return (
    <Modal
      aria-label={label}
      visible={isOpen && isAllowed}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <ThemeProvider scheme={scheme}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          className="bg-black/50"
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
