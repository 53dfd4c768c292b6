import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import type { Lesson } from './course';
import { useTranslate } from './locales';

const NODES = {
  completed: {
    icon: Check,
    className: '',
    style: { backgroundColor: CATEGORY_COLORS.learning },
    tone: 'white',
  },
  next: {
    icon: Play,
    className: 'bg-primary',
    style: undefined,
    tone: 'white',
  },
  locked: { icon: Lock, className: 'bg-fill', style: undefined, tone: 'muted' },
} as const;

interface LessonPathProps {
  lessons: Lesson[];
  bestScores: Record<string, number>;
  nextLesson?: Lesson;
  onOpen(lesson: Lesson): void;
}

export function LessonPath({
  lessons,
  bestScores,
  nextLesson,
  onOpen,
}: LessonPathProps): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  return (
    <Card>
      {lessons.map((lesson, index) => {
        const openStatus = lesson === nextLesson ? 'next' : 'locked';
        const status = lesson.id in bestScores ? 'completed' : openStatus;
        const node = NODES[status];
        return (
          <View key={lesson.id}>
            {index > 0 && (
              <View className="my-0.5 ml-5 h-3 w-1 rounded-full bg-fill" />
            )}
            <Pressable
              role="button"
              disabled={status === 'locked'}
              onPress={() => onOpen(lesson)}
              className="flex-row items-center gap-3 active:opacity-60"
            >
              <View
                className={`h-11 w-11 items-center justify-center rounded-full ${node.className}`}
                style={node.style}
              >
                <Icon icon={node.icon} tone={node.tone} size={20} />
              </View>
              <View className="flex-1">
                <Text
                  weight="semibold"
                  tone={status === 'locked' ? 'muted' : 'foreground'}
                >
                  {lesson.title[language]}
                </Text>
                <Text variant="secondary" tone="muted">
                  {t('lessonNumber', { number: index + 1 })}
                </Text>
              </View>
              {status === 'completed' && (
                <View>
                  <Badge
                    tone="success"
                    label={formatPercent(bestScores[lesson.id])}
                  />
                </View>
              )}
            </Pressable>
          </View>
        );
      })}
    </Card>
  );
}
