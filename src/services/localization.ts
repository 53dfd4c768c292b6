export interface Localization {
  /** A BCP 47 tag such as `de-AT`. */
  getLocale(): string;
  /** An ISO 4217 code. */
  getCurrency(): string;
}
