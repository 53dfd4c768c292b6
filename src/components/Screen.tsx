import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '@/i18n/common';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Keeps its children inside the safe area and above the keyboard. */
export function ScreenFrame({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export interface ScreenProps {
  title?: string;
  /** `close` suits forms and other screens that slide up. */
  leading?: 'back' | 'close';
  /** Replaces going back in the stack. */
  onBack?(): void;
  /** Buttons at the end of the header. */
  actions?: React.ReactNode;
  /** Stays below the content: the primary action. */
  footer?: React.ReactNode;
  /** False for content that scrolls by itself, such as a list. It then gets no padding. */
  isScrollable?: boolean;
  children: React.ReactNode;
}

export function Screen({
  title,
  leading = 'back',
  onBack,
  actions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): React.JSX.Element {
  const t = useCommonTranslate();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View className="min-h-[56px] flex-row items-center gap-1 px-1.5">
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(leading)}
          onPress={onBack ?? navigation.goBack}
        />
        <View className="flex-1">
          {!!title && (
            <Text
              role="heading"
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
        </View>
        <View className="flex-row items-center">{actions}</View>
      </View>
      {isScrollable ? (
        <ScrollView
          className="flex-1"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerClassName="grow gap-3 px-4 pb-4"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
