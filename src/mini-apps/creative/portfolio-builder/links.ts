/** Returns the web address that `text` means, with HTTPS added to a bare domain, or null. */
export function toWebUrl(text: string): string | null {
  const url = /^https?:\/\//i.test(text.trim())
    ? text.trim()
    : `https://${text.trim()}`;
  return /^https?:\/\/[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d+)?([/?#]\S*)?$/iu.test(
    url,
  )
    ? url
    : null;
}

export function formatLink(text: string): string {
  return text.trim().replace(/^https?:\/\/|\/$/gi, '');
}
