/** Infinite query options for the API's history lists. The first page has an empty cursor. */
export const CURSOR_PAGING = {
  initialPageParam: '',
  getNextPageParam: (lastPage: {nextCursor?: string}) => lastPage.nextCursor,
};
