import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Stack } from './Stack';

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?(): void;
}

// New rows arrive at the top, and must show there.
const FOLLOW_TOP = { disabled: true };

/** A long list. It scrolls itself, so its `Screen` takes `scroll={false}`. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => (
        <View style={styles.row}>{props.renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<Stack gap="lg">{props.header}</Stack>}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      onEndReached={props.onEndReached}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  row: { paddingTop: space.md },
});
