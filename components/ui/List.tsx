import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { Paged } from '@/hooks/useLive';

import { GroupLabel, type GroupLabelProps } from './GroupLabel';
import { Blank, type BlankProps, NotLoaded, OfflineLabel } from './States';

/** How much of a long list is mounted at a time. */
export const WINDOWED = { initialNumToRender: 8, maxToRenderPerBatch: 8, windowSize: 5 };

type ListProps<T> = {
  items: readonly T[];
  row: (item: T) => ReactNode;
  /** A label stands above each run of items that share one. */
  groupOf?: (item: T) => GroupLabelProps;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onEnd?: () => void;
};

export const List = <T extends { id: string }>({ items, row, groupOf, header, footer, empty, onEnd }: ListProps<T>) => (
  <FlatList
    {...WINDOWED}
    tabIndex={0}
    data={items}
    keyExtractor={({ id }) => id}
    renderItem={({ item, index }) => {
      const before = items[index - 1];
      const group = groupOf?.(item);
      return (
        <View className="gap-3 pt-3">
          {group && (!before || groupOf?.(before).label !== group.label) && <GroupLabel {...group} />}
          {row(item)}
        </View>
      );
    }}
    ListHeaderComponent={<View className="gap-3">{header}</View>}
    ListFooterComponent={<View className="gap-3 pt-3">{footer}</View>}
    ListEmptyComponent={<View className="grow">{empty}</View>}
    onEndReached={onEnd}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerClassName="grow px-4 pb-4"
  />
);

type RemoteListProps<T> = Omit<ListProps<T>, 'items' | 'empty' | 'onEnd'> & { remote: Paged<T>; empty: BlankProps };

/** A list from the server, in whichever state it is: loading, failed, empty, offline or full. */
export const RemoteList = <T extends { id: string }>({ remote, empty, header, ...list }: RemoteListProps<T>) => (
  <List
    {...list}
    items={remote.data ?? []}
    onEnd={remote.more}
    empty={remote.data ? <Blank {...empty} /> : <NotLoaded remote={remote} />}
    header={
      <>
        {header}
        <OfflineLabel remote={remote} />
      </>
    }
  />
);
