import { api } from '../api.js';
import { definePagedQuery } from '../paging.js';

const getApplicantTag = (userId) => ({ type: 'Applicant', id: userId });

const defineChange = (getRequest) => ({
  query: (args) => ({ method: 'POST', ...getRequest(args) }),
  invalidatesTags: ['ReviewQueue', 'Applicant'],
});

const reviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReviewQueue: build.infiniteQuery({
      ...definePagedQuery((filters) => ({ url: '/reviews', params: filters })),
      providesTags: ['ReviewQueue'],
    }),
    getQueueCounts: build.query({ query: () => '/reviews/counts', providesTags: ['ReviewQueue'] }),
    getReview: build.query({
      query: (documentId) => `/documents/${documentId}/review`,
      providesTags: (review) => [getApplicantTag(review?.applicant.id)],
      // Every opening must reach the server, which records it.
      keepUnusedDataFor: 0,
    }),
    getApplicantDocuments: build.query({
      query: (userId) => `/applicants/${userId}/documents`,
      providesTags: (_checklist, _error, userId) => [getApplicantTag(userId)],
    }),
    claimNextDocument: build.mutation({
      query: (filters) => ({ method: 'POST', url: '/reviews/next', data: filters }),
    }),
    claimDocument: build.mutation({
      query: (documentId) => ({ method: 'POST', url: `/documents/${documentId}/claim` }),
      invalidatesTags: (_document, error) => (error?.status ? ['Applicant'] : []),
    }),
    releaseDocument: build.mutation({
      query: (documentId) => ({ method: 'DELETE', url: `/documents/${documentId}/claim` }),
    }),
    decideDocument: build.mutation(
      defineChange(({ documentId, ...data }) => ({
        url: `/documents/${documentId}/decision`,
        data,
      }))
    ),
    reopenDocument: build.mutation(
      defineChange((documentId) => ({ url: `/documents/${documentId}/reopen` }))
    ),
    markReceived: build.mutation(
      defineChange(({ userId, requirementId }) => ({
        url: `/applicants/${userId}/requirements/${requirementId}/received`,
      }))
    ),
  }),
});

export const {
  useGetReviewQueueInfiniteQuery,
  useGetQueueCountsQuery,
  useGetReviewQuery,
  useGetApplicantDocumentsQuery,
  useClaimNextDocumentMutation,
  useClaimDocumentMutation,
  useReleaseDocumentMutation,
  useDecideDocumentMutation,
  useReopenDocumentMutation,
  useMarkReceivedMutation,
} = reviewsApi;

export const sumCounts = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

export const useWaitingCount = () =>
  sumCounts(useGetQueueCountsQuery().data?.items ?? [], 'waitingCount');
