import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

interface Props {
  onPress: () => void;
}

export function EmptyLocationRow({ onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name="add" color="accentText" />
      <AppText variant="bodySmall" color="textMuted" style={styles.text}>
        {t('boxes.list.emptyLocation')}
      </AppText>
    </Card>
  );
}

function createStyles({ tints }: Theme) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      borderStyle: 'dashed',
      borderColor: tints.accent.borderColor,
      backgroundColor: 'transparent',
    },
    text: { flex: 1 },
  });
}
