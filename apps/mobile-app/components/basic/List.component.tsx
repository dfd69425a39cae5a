import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useImperativeHandle, useRef, useState, type Ref } from "react";
import { Platform } from "react-native";

export type ListHandle = Pick<FlashListRef<unknown>, "scrollToEnd">;

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  "initialScrollIndex" | "onScroll"
> {
  ref?: Ref<ListHandle>;
}

/** Otherwise a new emergency would land above the top edge, out of sight. */
const NEW_ROWS_PUSH_DOWN = { disabled: true };

interface Place {
  startAt: number;
  onTopRow?: (index: number) => void;
}

function Rows<Item>({
  ref,
  startAt,
  onTopRow,
  ...props
}: ListProps<Item> & Place) {
  const list = useRef<FlashListRef<Item>>(null);
  const [initialScrollIndex] = useState(startAt || undefined);
  useImperativeHandle(ref, () => ({
    scrollToEnd: (options) => list.current?.scrollToEnd(options),
  }));
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NEW_ROWS_PUSH_DOWN}
      initialScrollIndex={initialScrollIndex}
      onScroll={() => {
        // A browser's last scroll event can come after the list has gone.
        if (list.current) onTopRow?.(list.current.getFirstVisibleIndex());
      }}
      {...props}
    />
  );
}

/** Draws only the rows that are in view. Every long list is one of these. */
export function List<Item>(props: ListProps<Item>) {
  const focused = useIsFocused();
  const [topRow, setTopRow] = useState(0);
  if (Platform.OS !== "web") return <Rows {...props} startAt={0} />;

  // A browser gives a covered screen no size. FlashList would measure its rows as 0 and
  // learn a row height of 0, or by rounding just under it, and then find no row to draw.
  if (!focused) return null;
  const opensAtEnd =
    props.maintainVisibleContentPosition?.startRenderingFromBottom;
  return (
    <Rows
      {...props}
      startAt={topRow < (props.data?.length ?? 0) ? topRow : 0}
      onTopRow={opensAtEnd ? undefined : setTopRow}
    />
  );
}
