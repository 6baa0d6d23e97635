import { api } from '../api.js';
import { createOfflineQueryHook } from '../persistence/queries.js';
import { removePreviews } from './localFiles.js';

export const DOCUMENT_TAGS = ['Documents', 'Dashboard', 'Deadlines', 'Aid', 'Enrollment'];

const checklistApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDocuments: build.query({ query: () => '/documents', providesTags: ['Documents'] }),
    getDocumentVersions: build.query({
      query: (requirementId) => `/requirements/${requirementId}/versions`,
      providesTags: ['Documents'],
    }),
    deleteDocument: build.mutation({
      query: (documentId) => ({ method: 'DELETE', url: `/documents/${documentId}` }),
      invalidatesTags: DOCUMENT_TAGS,
    }),
  }),
});

const { endpoints } = checklistApi;
export const useGetDocumentsQuery = createOfflineQueryHook(endpoints.getDocuments);
export const useGetDocumentVersionsQuery = createOfflineQueryHook(endpoints.getDocumentVersions);

const selectChecklistQuery = endpoints.getDocuments.select();
export const selectChecklist = (state) => selectChecklistQuery(state).data;

export const cacheChecklist = (items) =>
  checklistApi.util.upsertQueryEntries([
    { endpointName: 'getDocuments', arg: undefined, value: { items, next: null } },
  ]);

export const deleteDocument = (documentId) => async (dispatch, _getState, services) => {
  await dispatch(endpoints.deleteDocument.initiate(documentId)).unwrap();
  await removePreviews(services, documentId);
};
