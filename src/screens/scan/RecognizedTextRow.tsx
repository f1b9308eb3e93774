import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

interface Props {
  recognizedLines: string[];
  onPress: () => void;
}

/** The text that was read or typed. Pressing it opens the text for correction. */
export function RecognizedTextRow({ recognizedLines, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const text = recognizedLines.join(' / ');
  return (
    <Card
      aria-label={text ? t('scan.text.correct', { text }) : t('scan.text.none')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="text-outline" color="textMuted" />
      <AppText
        variant="bodySmall"
        color={text ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={styles.text}
      >
        {text || t('scan.text.none')}
      </AppText>
      <Icon name="create-outline" color="accentText" />
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      backgroundColor: colors.background,
    },
    text: { flex: 1 },
  });
}
