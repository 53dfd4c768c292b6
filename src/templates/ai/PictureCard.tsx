import XIcon from 'lucide-react-native/icons/x';
import React, { useState } from 'react';
import { Image, Pressable, ScrollView, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { useCommonTranslate } from '@/i18n/common';
import type { LocalFile } from '@/services/files';
import { WHITE } from '@/theme/tokens';
import { useTranslate } from './locales';

interface PictureCardProps {
  file: LocalFile;
  picture: Schemas['PictureResult'];
  /** Shows through a transparent image. */
  backgroundColor?: string;
}

/** A generated image, which a tap shows on the whole screen. */
export function PictureCard({
  file,
  picture,
  backgroundColor = WHITE,
}: PictureCardProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const image = (
    <Image
      source={{ uri: file.uri }}
      accessibilityLabel={picture.title}
      resizeMode="contain"
      className="w-full"
      style={{ aspectRatio: picture.width / picture.height, backgroundColor }}
    />
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('enlarge')}
        onPress={() => setIsEnlarged(true)}
        className="overflow-hidden rounded-card active:opacity-80"
      >
        {image}
      </Pressable>
      <Overlay isOpen={isEnlarged} onClose={() => setIsEnlarged(false)}>
        <View className="flex-1 bg-black">
          <ScrollView
            maximumZoomScale={4}
            contentContainerClassName="grow justify-center"
          >
            {image}
          </ScrollView>
          <View className="absolute right-3 top-14 rounded-full bg-black/60">
            <IconButton
              icon={XIcon}
              tone="white"
              label={tCommon('close')}
              onPress={() => setIsEnlarged(false)}
            />
          </View>
        </View>
      </Overlay>
    </>
  );
}
