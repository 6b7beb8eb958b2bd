import { useEffect, useRef, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import RowGroupItem from './RowGroupItem';
import Screen, { useScreenScrollProps } from './Screen';
import SectionHeader from './SectionHeader';

function renderItem({ item, index, section }) {
  if (!section.isGrouped) return <View style={styles.card}>{section.renderRow(item)}</View>;
  return (
    <RowGroupItem index={index} rowCount={section.data.length}>
      {section.renderRow(item)}
    </RowGroupItem>
  );
}

function renderSectionHeader({ section }) {
  return section.title ? (
    <SectionHeader title={section.title} style={styles.sectionHeader} />
  ) : null;
}

function renderSectionFooter({ section }) {
  return section.isGrouped ? <View style={styles.card} /> : null;
}

/**
 * A screen with a virtualized list between `children` and `footer`. Empty sections are left out,
 * and `placeholder` shows when all are empty.
 *
 * A section has `key`, `data`, `renderRow` and optionally `title`, `keyExtractor` and `isGrouped`,
 * which draws hairline rows instead of separate cards.
 *
 * The list scrolls to its top whenever `scrollResetKey` takes a new value.
 */
export default function ListScreen({
  header,
  sections,
  placeholder,
  footer,
  hasTabBar,
  scrollResetKey,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const scrollProps = useScreenScrollProps({ hasTabBar });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef(null);

  useEffect(() => {
    if (scrollResetKey) listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={scrollProps.contentContainerStyle.paddingTop}
      progressBackgroundColor={colors.surface}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
  // The last view adds a gap below `children` only if they render something.
  const listHeader = (
    <View style={styles.listHeader}>
      {children}
      <View />
    </View>
  );
  return (
    <Screen header={header}>
      <SectionList
        ref={listRef}
        {...scrollProps}
        sections={sections.filter((section) => section.data.length > 0)}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={renderSectionFooter}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 12 },
  sectionHeader: { marginTop: 4, marginBottom: 8 },
  card: { marginBottom: 12 },
  placeholder: { flexGrow: 1 },
});
