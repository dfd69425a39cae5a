import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState, type EmptyStateProps } from "./EmptyState.component";
import { List } from "./List.component";
import { Loading, QueryState } from "./QueryState.component";

interface PagedListProps<Item> {
  pages: UseInfiniteQueryResult<Item[]>;
  empty: EmptyStateProps;
  header?: ReactElement;
  children: (item: Item) => ReactElement;
}

/** Newest first, loading more as its end comes into view. */
export function PaginatedList<Item extends { id: string }>({
  pages,
  empty,
  header,
  children,
}: PagedListProps<Item>) {
  return (
    <List
      data={pages.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-2">{children(item)}</View>}
      onEndReached={() => {
        if (pages.hasNextPage && !pages.isFetchingNextPage)
          void pages.fetchNextPage();
      }}
      ListHeaderComponent={header}
      ListFooterComponent={pages.isFetchingNextPage ? <Loading /> : null}
      ListEmptyComponent={
        <QueryState query={pages}>{() => <EmptyState {...empty} />}</QueryState>
      }
    />
  );
}
