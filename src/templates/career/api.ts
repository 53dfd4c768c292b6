import { downloadFile } from '@/api/download-file';
import type { Schemas } from '@/api/types';
import { baseApi } from '@/store/base-api';
import { type CareerProfile, careerProfiles } from './schema';

export interface RenderRequest {
  fileName: string;
  body: Schemas['RenderDocumentRequest'];
}

export const careerApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['CareerProfile'] })
  .injectEndpoints({
    endpoints: build => ({
      getCareerProfile: build.query<CareerProfile | null, void>({
        query:
          () =>
          async ({ database }) =>
            (await database.select().from(careerProfiles))[0],
        providesTags: ['CareerProfile'],
      }),
      saveCareerProfile: build.mutation<unknown, CareerProfile>({
        query:
          profile =>
          ({ database }) =>
            database
              .insert(careerProfiles)
              .values({ ...profile, id: 1 })
              .onConflictDoUpdate({ target: careerProfiles.id, set: profile }),
        invalidatesTags: ['CareerProfile'],
      }),
      shareCareerDocument: build.mutation<null, RenderRequest>({
        query:
          ({ fileName, body }) =>
          async dependencies => {
            const file = await downloadFile(
              dependencies,
              { method: 'POST', url: '/documents', data: body },
              fileName,
            );
            await dependencies.services.sharing.shareFiles([file]);
          },
      }),
    }),
  });
