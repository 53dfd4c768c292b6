import type { Schemas } from '@/api/types';
import { baseApi } from '@/store/base-api';

export type Family = Schemas['Family'];

export const {
  useGetFamilyQuery,
  useCreateInviteMutation,
  useAcceptInviteMutation,
  useDeleteInviteMutation,
  useRemoveMemberMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Family'] }).injectEndpoints({
  endpoints: build => ({
    /** The argument is only the cache key, so that no other account or plan sees this result. */
    getFamily: build.query<
      Family,
      { userId: string; planId: string; hasInvite: boolean }
    >({
      query:
        () =>
        async ({ http }) =>
          (await http.get('/family')).data,
      providesTags: ['Family'],
    }),
    createInvite: build.mutation<null, Schemas['CreateInviteRequest']>({
      query:
        request =>
        async ({ http }) =>
          void (await http.post('/family/invites', request)),
      invalidatesTags: ['Family'],
    }),
    acceptInvite: build.mutation<null, string>({
      query:
        id =>
        async ({ http }) =>
          void (await http.post(`/family/invites/${id}/accept`)),
      invalidatesTags: ['Family'],
    }),
    deleteInvite: build.mutation<null, string>({
      query:
        id =>
        async ({ http }) =>
          void (await http.delete(`/family/invites/${id}`)),
      invalidatesTags: ['Family'],
    }),
    removeMember: build.mutation<null, string>({
      query:
        id =>
        async ({ http }) =>
          void (await http.delete(`/family/members/${id}`)),
      invalidatesTags: ['Family'],
    }),
  }),
});
