/** Offset paging for RTK Query's `infiniteQuery`. */
export const PAGE_SIZE = 50;

export const OFFSET_PAGING = {
  initialPageParam: 0,
  getNextPageParam: (
    lastPage: unknown[],
    _pages: unknown,
    lastOffset: number,
  ): number | undefined =>
    lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
};
