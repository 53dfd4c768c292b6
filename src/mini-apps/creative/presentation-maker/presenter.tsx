import clamp from 'lodash-es/clamp';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import React, { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card, RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useTranslate } from './locales';

type Result = AiResult<'presentation-maker'>;

interface SlideViewProps {
  slide: Schemas['Slide'];
  theme: Schemas['SlideTheme'];
  isTitleSlide: boolean;
  width: number;
}

/** At least 16:9; a full slide grows instead of shrinking its text below a readable size. */
function SlideView({
  slide,
  theme,
  isTitleSlide,
  width,
}: SlideViewProps): React.JSX.Element {
  return (
    <View
      className={`gap-1.5 px-6 py-5 ${isTitleSlide ? 'justify-center' : ''}`}
      style={{
        width,
        minHeight: (width * 9) / 16,
        backgroundColor: theme.background,
      }}
    >
      <Text
        variant={isTitleSlide ? 'subtitle' : 'header'}
        className="mb-1"
        style={{ color: theme.title }}
      >
        {slide.title}
      </Text>
      {slide.bullets.map((bullet, index) => (
        <Text key={index} variant="secondary" style={{ color: theme.text }}>
          {isTitleSlide ? bullet : `•  ${bullet}`}
        </Text>
      ))}
    </View>
  );
}

function DeckView({
  result: { slides, theme },
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [slideIndex, setSlideIndex] = useState(0);
  const showSlide = (index: number): void =>
    pager.current?.scrollTo({ x: index * width });
  return (
    <>
      <View
        className="overflow-hidden rounded-card"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={event =>
            setSlideIndex(
              clamp(
                Math.round(event.nativeEvent.contentOffset.x / (width || 1)),
                0,
                slides.length - 1,
              ),
            )
          }
        >
          {slides.map((slide, index) => (
            <SlideView
              key={index}
              slide={slide}
              theme={theme}
              isTitleSlide={index === 0}
              width={width}
            />
          ))}
        </ScrollView>
      </View>
      <View className="-my-2 flex-row items-center justify-center gap-4">
        <IconButton
          icon={ChevronLeftIcon}
          label={t('previous')}
          isDisabled={slideIndex === 0}
          onPress={() => showSlide(slideIndex - 1)}
        />
        <Text variant="label" tone="muted" isNumeric>
          {t('position', { number: slideIndex + 1, total: slides.length })}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('next')}
          isDisabled={slideIndex === slides.length - 1}
          onPress={() => showSlide(slideIndex + 1)}
        />
      </View>
      <Section title={t('notes')}>
        <Card>
          <Text selectable>{slides[slideIndex].notes}</Text>
        </Card>
      </Section>
      <Section title={t('slides')} trailing={t('shareHint')}>
        <RowGroup>
          {slides.map((slide, index) => (
            <ListRow
              key={index}
              leading={
                <Badge
                  tone={index === slideIndex ? 'link' : 'muted'}
                  label={String(index + 1)}
                />
              }
              title={slide.title}
              onPress={() => showSlide(index)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: DeckView,
  summarize: ({ slides }) => ({
    title: slides[0].title,
    text: slides
      .map(({ title, bullets }) => [title, ...bullets].join('\n'))
      .join('\n\n'),
  }),
};
