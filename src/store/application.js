import { api, applyResponseTo } from './api.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const ADMISSION_TAGS = ['Application', 'Enrollment', 'Dashboard', 'Me'];

/** `url` responds with the new result of the query `endpointName`. */
const defineTransition = (url, endpointName) => ({
  query: () => ({ method: 'POST', url }),
  invalidatesTags: ADMISSION_TAGS,
  onQueryStarted: applyResponseTo(endpointName),
});

const applicationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPrograms: build.query({ query: () => '/programs', providesTags: ['College'] }),
    getApplication: build.query({ query: () => '/application', providesTags: ['Application'] }),
    getEnrollment: build.query({ query: () => '/enrollment', providesTags: ['Enrollment'] }),
    submitApplication: build.mutation(defineTransition('/application/submit', 'getApplication')),
    withdrawApplication: build.mutation(
      defineTransition('/application/withdraw', 'getApplication')
    ),
    restartApplication: build.mutation(defineTransition('/application/restart', 'getApplication')),
    confirmEnrollment: build.mutation(defineTransition('/enrollment/confirm', 'getEnrollment')),
    withdrawEnrollment: build.mutation(defineTransition('/enrollment/withdraw', 'getEnrollment')),
  }),
});

const { endpoints } = applicationApi;
export const useGetProgramsQuery = createOfflineQueryHook(endpoints.getPrograms);
export const useGetApplicationQuery = createOfflineQueryHook(endpoints.getApplication);
export const useGetEnrollmentQuery = createOfflineQueryHook(endpoints.getEnrollment);
export const {
  useSubmitApplicationMutation,
  useWithdrawApplicationMutation,
  useRestartApplicationMutation,
  useConfirmEnrollmentMutation,
  useWithdrawEnrollmentMutation,
} = applicationApi;

export const cacheApplication = (application) =>
  applicationApi.util.upsertQueryData('getApplication', undefined, application);

/** Keeps what the application form needs on the phone, so that it can be opened offline. */
export function usePreloadApplication(isEnabled) {
  endpoints.getApplication.useQuerySubscription(undefined, { skip: !isEnabled });
  endpoints.getPrograms.useQuerySubscription(undefined, { skip: !isEnabled });
}
