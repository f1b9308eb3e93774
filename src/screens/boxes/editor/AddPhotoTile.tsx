import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles, useTheme } from '../../../theme/ThemeProvider';

const ICON_SIZE = 24;

interface Props {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ icon, label, isDisabled, isLoading, onPress }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors.accentText} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color="accentText" />
      )}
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
