import React from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface SheetProps extends OverlayProps {
  title: string;
}

/** A titled panel at the bottom of the screen, whose content scrolls. */
export function Sheet({
  title,
  children,
  ...overlayProps
}: SheetProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} {...overlayProps}>
      <View
        className="max-h-[88%] rounded-t-3xl bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <Text role="heading" variant="header" className="px-5 pb-3 pt-5">
          {title}
        </Text>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-4"
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
