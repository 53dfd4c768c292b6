/** Only web and mail links may open from untrusted text; other schemes can trigger other apps. */
export function isSafeLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
