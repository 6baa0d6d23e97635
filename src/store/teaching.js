import { api } from './api.js';
import { createOfflineQueryHook } from './persistence/queries.js';

const teachingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTaughtCourses: build.query({ query: () => '/courses', providesTags: ['Courses'] }),
  }),
});

export const useGetTaughtCoursesQuery = createOfflineQueryHook(
  teachingApi.endpoints.getTaughtCourses
);
