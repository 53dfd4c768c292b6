import type {
  AccountDataSource,
  ContributionContext,
  ExportSource,
  SearchSource,
} from '@/features/catalog/contributions';
import { formatRelativeDate } from '@/i18n/common';
import { toCalendarDate } from '@/lib/dates';
import { TAGS } from './api';
import { translate } from './locales';
import { eraseNotes, transferNotes } from './ownership';
import { countNotes, listNotes, listNoteSummaries } from './repository';
import { GUEST_OWNER_ID } from './schema';
import { getQueueKey } from './sync/queue';

function getOwnerId({ userId }: ContributionContext): string {
  return userId ?? GUEST_OWNER_ID;
}

export const searchNotes: SearchSource = async (context, query, limit) =>
  (
    await listNoteSummaries(
      context.database,
      { ownerId: getOwnerId(context), query },
      limit,
    )
  ).map(note => ({
    recordId: note.id,
    title: note.title || translate('untitled'),
    detail: formatRelativeDate(
      toCalendarDate(new Date(note.updatedAt)),
      context.today,
    ),
  }));

export const exportSource: ExportSource = {
  hasRecords: async context =>
    (await countNotes(context.database, getOwnerId(context))).total > 0,
  async listTables(context) {
    const notes = await listNotes(context.database, {
      ownerId: getOwnerId(context),
    });
    return [
      {
        name: 'notes',
        rows: [
          ['Updated', 'Tags', 'Text'],
          ...notes.map(note => [
            new Date(note.updatedAt).toISOString(),
            note.tags.join(', '),
            note.body,
          ]),
        ],
      },
    ];
  },
};

export const accountDataSource: AccountDataSource = {
  tags: [...TAGS],
  async countRecords(context) {
    const { total, unsent, rejected } = await countNotes(
      context.database,
      getOwnerId(context),
    );
    return { total, unsent: unsent + rejected };
  },
  async releaseRecords({ database, services, userId }, action) {
    if (userId === null) {
      return;
    }
    if (action === 'keep') {
      await transferNotes(database, userId, GUEST_OWNER_ID);
    }
    await eraseNotes(database, userId);
    await services.keyValueStore.removeItem(getQueueKey(userId));
  },
};
