import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../themes/scales';
import { Button } from './Button';
import { Stack } from './Layout';
import { EmptyCard, FailureCard, FailureNote, Skeleton, type NoticeProps } from './States';

export interface Pages<Item> {
  items: readonly Item[];
  loading: boolean;
  error: unknown;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  pages: Pages<Item>;
  renderItem: (item: Item) => ReactElement | null;
  empty: NoticeProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
}

/** The body of a Screen with `scroll={false}`: loading, empty, failed and further pages are all handled. */
export function PagedList<Item extends { id: string }>({ pages, renderItem, empty, header }: PagedListProps<Item>) {
  const [pulled, setPulled] = useState(false);
  const settled = pages.error ? <FailureCard error={pages.error} retry={pages.reload} /> : <EmptyCard {...empty} />;
  return (
    <FlatList
      data={pages.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Stack gap="sm">{header}</Stack> : null}
      ListEmptyComponent={pages.loading ? <Skeleton /> : settled}
      ListFooterComponent={pages.items.length > 0 ? <MorePages pages={pages} /> : null}
      onEndReached={() => pages.error || pages.loadMore()}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void pages.reload().finally(() => setPulled(false));
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** The end of a list: the way to its next page without scrolling, or why that failed. */
export function MorePages({ pages }: { pages: Pages<unknown> }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <FailureNote error={pages.error} />
      {pages.hasMore && (
        <Button kind="quiet" label={t('common.showMore')} busy={pages.loadingMore} onPress={pages.loadMore} />
      )}
      {!pages.hasMore && pages.error ? <Button kind="quiet" label={t('common.retry')} onPress={pages.reload} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { padding: space.md, gap: space.sm } });
