import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { Section } from '../../src/components/Section';

interface Props<Value> {
  title: string;
  values: readonly Value[];
  /** Leave undefined when the values are actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends string | number>({
  title,
  values,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const hasSelection = selectedValue !== undefined;
  return (
    <Section title={title}>
      <View role={hasSelection ? 'radiogroup' : 'group'} aria-label={title} style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            label={String(value)}
            isSelected={hasSelection ? value === selectedValue : undefined}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
