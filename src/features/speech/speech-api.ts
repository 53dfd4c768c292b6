import type { Voice } from '@/services/speech';
import { baseApi } from '@/store/base-api';

export const { useListVoicesQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listVoices: build.query<Voice[], void>({
      query:
        () =>
        ({ services }) =>
          services.speechSynthesizer.listVoices(),
    }),
  }),
});

/** Prefers a voice of the exact tag, then any of the same language. */
export function findVoice(
  voices: Voice[],
  language: string,
): Voice | undefined {
  return (
    voices.find(voice => voice.language === language) ??
    voices.find(
      voice => voice.language.split('-')[0] === language.split('-')[0],
    )
  );
}
