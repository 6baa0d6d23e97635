/** The `build.infiniteQuery` options of an `{ items, next }` route. `getRequest` returns an axios config. */
export const definePagedQuery = (getRequest) => ({
  infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
  query({ queryArg, pageParam }) {
    const request = getRequest(queryArg);
    return { ...request, params: { ...request.params, cursor: pageParam } };
  },
});

export const listPageItems = (data) => data.pages.flatMap((page) => page.items);
