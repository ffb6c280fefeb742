import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList } from 'react-native';

export interface BottomUpListProps<Item> {
  ref: Ref<{ scrollToBottom(): void }>;
  label: string;
  /** The first is drawn at the bottom. */
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  top: ReactElement | null;
  bottom: ReactElement | null;
  /** While the list rests at the bottom, what is added there comes into view. */
  follows: boolean;
  /** The id of an item to bring into view when the list first appears. It must be among the first few. */
  startAt: string | null;
  onNearTop: () => void;
  onScroll: (fromBottom: number) => void;
}

export function BottomUpList<Item extends { id: string }>(props: BottomUpListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(props.ref, () => ({ scrollToBottom: () => list.current?.scrollToOffset({ offset: 0 }) }), []);

  const placed = useRef(false);
  function place() {
    const index = props.items.findIndex(({ id }) => id === props.startAt);
    if (placed.current || index < 0) return;
    placed.current = true;
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={props.label}
      data={props.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => props.renderItem(item, index)}
      ListFooterComponent={props.top}
      ListHeaderComponent={props.bottom}
      initialNumToRender={15}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: props.follows ? 80 : null }}
      onContentSizeChange={place}
      onScrollToIndexFailed={() => setTimeout(() => ((placed.current = false), place()), 50)}
      onEndReached={props.onNearTop}
      onScroll={({ nativeEvent }) => props.onScroll(nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
