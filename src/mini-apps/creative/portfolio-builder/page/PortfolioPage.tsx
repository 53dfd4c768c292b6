import React from 'react';
import { Image, Platform, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatLink } from '../links';
import type { Portfolio } from '../repository';
import type { PageTheme } from './themes';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });

interface PortfolioPageProps {
  portfolio: Portfolio;
  theme: PageTheme;
  ref: React.Ref<View>;
}

/** The native twin of write-html.ts. */
export function PortfolioPage({
  portfolio: { profile, projects },
  theme,
  ref,
}: PortfolioPageProps): React.JSX.Element {
  const renderText = (
    text: string,
    variant: 'figure' | 'header' | 'body' | 'label',
    color: string,
  ): React.ReactNode =>
    !!text && (
      <Text
        variant={variant}
        className={theme.isCentered ? 'text-center' : ''}
        style={[{ color }, theme.isSerif && { fontFamily: SERIF_FONT }]}
      >
        {text}
      </Text>
    );
  return (
    <View
      ref={ref}
      collapsable={false}
      className="gap-4 px-4 py-7"
      style={{ backgroundColor: theme.background }}
    >
      <View className="gap-2">
        {renderText(profile.name, 'figure', theme.text)}
        {renderText(profile.headline, 'header', theme.accent)}
        {renderText(profile.about, 'body', theme.muted)}
        {renderText(profile.email, 'label', theme.accent)}
        {renderText(formatLink(profile.link), 'label', theme.accent)}
      </View>
      {projects.map(({ id, title, description, link, images }) => (
        <View
          key={id}
          className="overflow-hidden"
          style={{ backgroundColor: theme.card, borderRadius: theme.radius }}
        >
          <View className="flex-row flex-wrap gap-0.5">
            {images.map(({ file }, index) => (
              <View
                key={file.uri}
                className={`aspect-[3/2] ${index === 0 ? 'w-full' : 'flex-1'}`}
              >
                <Image
                  source={{ uri: file.uri }}
                  alt={title}
                  aria-label={title}
                  resizeMethod="resize"
                  className="h-full w-full"
                />
              </View>
            ))}
          </View>
          <View className="gap-1 p-4">
            {renderText(title, 'header', theme.text)}
            {renderText(description, 'body', theme.muted)}
            {renderText(formatLink(link), 'label', theme.accent)}
          </View>
        </View>
      ))}
    </View>
  );
}
