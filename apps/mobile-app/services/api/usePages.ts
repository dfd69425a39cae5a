import { useInfiniteQuery, type QueryKey } from "@tanstack/react-query";

export function usePages<Item>(
  queryKey: QueryKey,
  load: (query: {
    cursor?: string;
  }) => Promise<{ items: Item[]; nextCursor: string | null }>
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam ? { cursor: pageParam } : {}),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
