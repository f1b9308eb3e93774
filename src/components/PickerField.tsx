import { StyleSheet } from 'react-native';
import { useStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { createInputStyles } from './inputStyles';
import { Section } from './Section';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | undefined;
  placeholder?: string;
  errorMessage?: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function PickerField({ label, value, placeholder = '', errorMessage, onPress }: Props) {
  const inputStyles = useStyles(createInputStyles);
  const displayedText = value ?? placeholder;
  return (
    <Section title={label}>
      <Touchable
        aria-label={`${label}, ${displayedText}`}
        onPress={onPress}
        style={[inputStyles.frame, styles.row, errorMessage !== undefined && inputStyles.invalid]}
      >
        <AppText color={value === undefined ? 'textMuted' : 'text'} style={styles.value}>
          {displayedText}
        </AppText>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <FieldError message={errorMessage} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, fontSize: 16 },
});
