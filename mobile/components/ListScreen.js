import { useState } from 'react';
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

/**
 * A screen with a virtualized list between `children` and `footer`. Empty sections are left out,
 * and `placeholder` shows when all are empty.
 *
 * A section has `key`, `data`, `renderRow` and optionally `title`, `keyExtractor` and `isGrouped`,
 * which draws hairline rows instead of separate cards.
 */
export default function ListScreen({
  header,
  sections,
  placeholder,
  footer,
  hasTabBar,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const scrollProps = useScreenScrollProps({ hasTabBar });
  const [isRefreshing, setIsRefreshing] = useState(false);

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
  return (
    <Screen header={header}>
      <SectionList
        {...scrollProps}
        sections={sections.filter((section) => section.data.length > 0)}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
        ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
        ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 12, marginBottom: 12 },
  sectionHeader: { marginTop: 12, marginBottom: 8 },
  card: { marginBottom: 12 },
  placeholder: { flexGrow: 1 },
  footer: { gap: 16, marginTop: 16 },
});
