import { DEADLINE_TAGS } from '@larkway/domain/deadlines';
import { api, applyResponseTo } from './api.js';
import { createOfflineQueryHook } from './persistence/queries.js';

export const listApplicantTags = (_result, _error, { userId }) => [
  { type: 'Applicant', id: userId },
];

// Staff reach a deadline through its owner: an applicant's `userId`, or a `courseId`.
const getCollectionUrl = ({ userId, courseId }) =>
  userId ? `/applicants/${userId}/deadlines` : `/courses/${courseId}/deadlines`;

const defineStaffMutation = (query) => ({
  query,
  invalidatesTags: (result, error, { owner }) =>
    owner.userId ? listApplicantTags(result, error, owner) : DEADLINE_TAGS,
});

const deadlinesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeadlines: build.query({ query: () => '/deadlines', providesTags: ['Deadlines'] }),
    setDeadlineDone: build.mutation({
      query: ({ id, done }) => ({ method: 'PATCH', url: `/deadlines/${id}`, data: { done } }),
      invalidatesTags: DEADLINE_TAGS,
      onQueryStarted: applyResponseTo('getDeadlines', (list, saved) => {
        list.items = list.items.map((item) => (item.id === saved.id ? saved : item));
      }),
    }),
    getApplicantDeadlines: build.query({
      query: getCollectionUrl,
      providesTags: listApplicantTags,
    }),
    createDeadline: build.mutation(
      defineStaffMutation(({ owner, idempotencyKey, data }) => ({
        method: 'POST',
        url: getCollectionUrl(owner),
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }))
    ),
    moveDeadline: build.mutation(
      defineStaffMutation(({ owner, id, data }) => ({
        method: 'PATCH',
        url: `${getCollectionUrl(owner)}/${id}`,
        data,
      }))
    ),
    removeDeadline: build.mutation(
      defineStaffMutation(({ owner, id }) => ({
        method: 'DELETE',
        url: `${getCollectionUrl(owner)}/${id}`,
      }))
    ),
  }),
});

export const { getDeadlines } = deadlinesApi.endpoints;
export const useGetDeadlinesQuery = createOfflineQueryHook(getDeadlines);
export const {
  useSetDeadlineDoneMutation,
  useGetApplicantDeadlinesQuery,
  useCreateDeadlineMutation,
  useMoveDeadlineMutation,
  useRemoveDeadlineMutation,
} = deadlinesApi;
