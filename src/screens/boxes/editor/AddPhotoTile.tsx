import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

interface Props {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ icon, label, isDisabled, onPress }: Props) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} color="accentText" />
      <AppText variant="mono" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: {
      flex: 1,
      paddingVertical: 10,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      borderRadius: radii.input,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accentText,
    },
  });
}
