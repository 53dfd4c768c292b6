// One well-formed UTF-8 sequence of escapes, apart from its code point's range.
const ESCAPED_CHARACTER =
  '%[0-7][0-9a-f]|%[cd][0-9a-f]%[89ab][0-9a-f]|%e[0-9a-f](?:%[89ab][0-9a-f]){2}|%f[0-4](?:%[89ab][0-9a-f]){3}';
const ESCAPED_CHARACTER_PATTERN = new RegExp(ESCAPED_CHARACTER, 'gi');
const LONE_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** `component` is for one value, `form` writes a space as +, and `url` leaves an address's punctuation alone. */
export type UrlScope = 'component' | 'form' | 'url';

export function encodeUrlText(input: string, scope: UrlScope): string {
  const text = input.replace(LONE_SURROGATE_PATTERN, '\ufffd');
  if (scope === 'url') {
    // An escape that the address already has stays one.
    return encodeURI(text).replace(/%25(?=[0-9a-f]{2})/gi, '%');
  }
  const encoded = encodeURIComponent(text).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return scope === 'form' ? encoded.replace(/%20/g, '+') : encoded;
}

/** An invalid escape stays as it is. */
export function decodeUrlText(input: string, scope: UrlScope): string {
  const decodeEscapes = scope === 'url' ? decodeURI : decodeURIComponent;
  return (scope === 'form' ? input.replace(/\+/g, ' ') : input).replace(
    ESCAPED_CHARACTER_PATTERN,
    escapes => {
      try {
        return decodeEscapes(escapes);
      } catch {
        return escapes;
      }
    },
  );
}
