/** What a mini-app declares. A manifest is evaluated at start, so all else is behind a loader. */
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { LocalizedText } from '@/i18n/instance';
import type { PermissionName } from '@/services/permissions';
import type { Preference } from '@/store/preferences';
import type { CATEGORY_COLORS } from '@/theme/tokens';
import type {
  AccountDataSource,
  AttachmentSource,
  ExportSource,
  ReminderSource,
  ResultPresenter,
  SearchSource,
  TodaySource,
} from './contributions';
import type { SharedContentType } from './shared-content';

export type Category = keyof typeof CATEGORY_COLORS;

export interface MiniAppManifest {
  id: string;
  category: Category;
  icon: LucideIcon;
  name: LocalizedText;
  /** Replaces `name` everywhere while the preference is true. */
  alias?: { name: LocalizedText; isEnabled: Preference<boolean> };
  /** Space-separated words, beyond the name, that find the mini-app. */
  keywords: LocalizedText;
  /** Disables network actions while offline, never the opening. */
  requiresNetwork: boolean;
  permissions: PermissionName[];
  /** The content that "Send to" may hand in; the screen receives it through `useOnOpen`. */
  accepts?: SharedContentType[];
  loadScreen(): Promise<ComponentType>;
  /** Shows a result saved in History. */
  loadResultPresenter?(): Promise<ResultPresenter<unknown>>;
  loadSearch?(): Promise<SearchSource>;
  loadToday?(): Promise<TodaySource>;
  loadReminders?(): Promise<ReminderSource>;
  loadExport?(): Promise<ExportSource>;
  loadAttachments?(): Promise<AttachmentSource>;
  loadAccountData?(): Promise<AccountDataSource>;
  /** A component that draws nothing and stays mounted while the app runs, such as a sync. */
  loadBackgroundTask?(): Promise<ComponentType>;
}
