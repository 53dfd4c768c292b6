import type { Schemas, User } from '@/api/types';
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
    /** The user is only the cache key: another account, or a change to this one, loads it again. */
    getFamily: build.query<Family, User>({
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
