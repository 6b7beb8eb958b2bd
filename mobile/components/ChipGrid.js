import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import Section from './Section';

/** A single choice in two columns. Each option has a unique `label`. */
export default function ChipGrid({ title, options, selectedLabel, onSelect }) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.label === selectedLabel}
            isDisabled={option.isDisabled}
            onPress={() => onSelect(option)}
            style={styles.chip}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexBasis: '40%', flexGrow: 1 },
});
