/** What a mini-app offers the shell. All text is already in the user's language. */
import type { ReactNode } from 'react';
import type { Database } from '@/db/database';
import { type CalendarDate, toCalendarDate } from '@/lib/dates';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import type { Dependencies } from '@/store/dependencies';
import type { RootState } from '@/store/root-reducer';
import { selectSession } from '../session/session-slice';

export interface ContributionContext {
  database: Database;
  services: Services;
  now: Date;
  today: CalendarDate;
  /** Null for a guest. */
  userId: string | null;
}

export function createContributionContext(
  { database, services }: Dependencies,
  state: unknown,
): ContributionContext {
  const now = services.clock.getNow();
  return {
    database,
    services,
    now,
    today: toCalendarDate(now),
    userId: selectSession(state as RootState).user?.id ?? null,
  };
}

export interface SearchResult {
  recordId: string;
  title: string;
  /** Follows the mini-app's name, such as a date. */
  detail?: string;
  /** A figure at the end of the row. */
  value?: string;
}

/** Returns at most `limit` matches, newest first. */
export type SearchSource = (
  context: ContributionContext,
  query: string,
  limit: number,
) => Promise<SearchResult[]>;

export interface TodayEntry {
  /** Unique within the mini-app. */
  id: string;
  /** A `goals` entry is drawn as a ring, with `title` as its figure. */
  section: 'goals' | 'due' | 'habits' | 'overview';
  title: string;
  subtitle?: string;
  isOverdue?: boolean;
  /** From 0 to 1, for the ring. */
  progress?: number;
  /** What a tap opens; the mini-app's first screen when omitted. */
  recordId?: string;
  action?:
    | { type: 'button'; label: string }
    | { type: 'checkbox'; isChecked: boolean };
}

export interface TodaySource {
  /** Returns nothing when the user does not use the mini-app. */
  listEntries(context: ContributionContext): Promise<TodayEntry[]>;
  /** Required when an entry has an `action`. `tags` are the RTK Query tags that it invalidates. */
  actions?: {
    tags: string[];
    runAction(context: ContributionContext, entry: TodayEntry): Promise<void>;
  };
}

export interface Reminder {
  recordId?: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** When there are too many, `dated` reminders (bills, events, tasks) go before `daily` ones. */
  kind: 'dated' | 'daily';
}

/** Returns the next reminders: all of them, or at least `limit`. Those in the past are ignored. */
export type ReminderSource = (
  context: ContributionContext,
  limit: number,
) => Promise<Reminder[]>;

export interface ExportTable {
  /** The file's name, without an extension. */
  name: string;
  /** The first row is the header. */
  rows: string[][];
}

export interface ExportSource {
  hasRecords(context: ContributionContext): Promise<boolean>;
  listTables(context: ContributionContext): Promise<ExportTable[]>;
}

/** Returns readable copies of the files that belong to the mini-app's records. */
export type AttachmentSource = (
  context: ContributionContext,
) => Promise<LocalFile[]>;

/** Records that belong to the account of `context.userId` instead of the device. */
export interface AccountDataSource {
  /** The RTK Query tags that `releaseRecords` invalidates. */
  tags: string[];
  /** `unsent` records have changes that the server lacks; sign-out warns of them. */
  countRecords(
    context: ContributionContext,
  ): Promise<{ total: number; unsent: number }>;
  /** After the account was deleted: hands its records to the guest, or erases them. */
  releaseRecords(
    context: ContributionContext,
    action: 'keep' | 'erase',
  ): Promise<void>;
}

export interface ResultViewProps<Result> {
  result: Result;
  /** The file that the tool produced. */
  file?: LocalFile;
  /** What the user attached. History keeps only its name. */
  attachment?: LocalFile;
  attachmentName?: string;
  /** For a result that the user can edit or tick off. */
  onChange(result: Result): void;
}

/** How an AI tool's result appears, on its own screen and in History. */
export interface ResultPresenter<Result> {
  View(props: ResultViewProps<Result>): ReactNode;
  /** `title` is for History; `text` is for Copy, Share and Send to. */
  summarize(result: Result): { title: string; text: string };
  /** For a result that is used over days, and offline. */
  isSavedAutomatically?: boolean;
}
