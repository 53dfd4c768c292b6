/** Content that one mini-app hands to another. */
import type { CalendarDate } from '@/lib/dates';
import type { LocalFile } from '@/services/files';

export type SharedContent =
  | { type: 'text'; text: string }
  | { type: 'list'; title: string; items: string[] }
  | {
      type: 'expense';
      amountMinor: number;
      currency: string;
      note: string;
      date?: CalendarDate;
    }
  | { type: 'otpauth'; uri: string }
  | { type: 'pdf' | 'image' | 'audio'; file: LocalFile };

export type SharedContentType = SharedContent['type'];

// Not a route parameter: content can be secret, and a deep link must not be able to supply it.
const pendingContentByMiniAppId = new Map<string, SharedContent>();

export function setPendingContent(
  miniAppId: string,
  content: SharedContent,
): void {
  pendingContentByMiniAppId.set(miniAppId, content);
}

export function takePendingContent(
  miniAppId: string,
): SharedContent | undefined {
  const content = pendingContentByMiniAppId.get(miniAppId);
  pendingContentByMiniAppId.delete(miniAppId);
  return content;
}
