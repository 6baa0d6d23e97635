import { DEADLINE_TAGS } from '@larkway/domain/deadlines';
import { api, applyResponseTo } from './api.js';
import { listApplicantTags } from './deadlines.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const aidApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAid: build.query({ query: () => '/aid', providesTags: ['Aid'] }),
    setAidItemDone: build.mutation({
      query: ({ id, done }) => ({ method: 'PATCH', url: `/aid/items/${id}`, data: { done } }),
      invalidatesTags: DEADLINE_TAGS,
      onQueryStarted: applyResponseTo('getAid'),
    }),
    getApplicantAid: build.query({
      query: ({ userId }) => `/applicants/${userId}/aid`,
      providesTags: listApplicantTags,
    }),
    updateApplicantAid: build.mutation({
      query: ({ userId, ...data }) => ({ method: 'PATCH', url: `/applicants/${userId}/aid`, data }),
      invalidatesTags: listApplicantTags,
    }),
  }),
});

export const useGetAidQuery = createOfflineQueryHook(aidApi.endpoints.getAid);
export const { useSetAidItemDoneMutation, useGetApplicantAidQuery, useUpdateApplicantAidMutation } =
  aidApi;
