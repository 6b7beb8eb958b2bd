import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Chip from './Chip';
import Section from './Section';

const MIN_CHIP_WIDTH = 112;

/** A single choice in two columns, or in one with large text. Each option has a unique `label`. */
export default function ChipGrid({ title, options, selectedLabel, isDisabled, onSelect }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.label === selectedLabel}
            isDisabled={isDisabled || option.isDisabled}
            onPress={() => onSelect(option)}
            style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { minWidth: '40%', flexGrow: 1, flexShrink: 1 },
});
