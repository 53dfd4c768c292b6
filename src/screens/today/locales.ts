import { defineTranslations } from '@/i18n/translations';

const en = {
  sections: { due: 'Due', habits: 'Habits', overview: 'At a glance' },
  doneCount: '{{done}} of {{total}}',
  emptyTitle: 'A clear day',
  emptyMessage: 'What you track in Sundry shows up here when it matters today.',
  browse: 'Browse tools',
};

const de: typeof en = {
  sections: {
    due: 'Fällig',
    habits: 'Gewohnheiten',
    overview: 'Auf einen Blick',
  },
  doneCount: '{{done}} von {{total}}',
  emptyTitle: 'Ein freier Tag',
  emptyMessage:
    'Was du in Sundry festhältst, erscheint hier, wenn es heute wichtig ist.',
  browse: 'Tools ansehen',
};

export const { useTranslate } = defineTranslations('today', { en, de });
