import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LabelThumbnail } from '../../../components/LabelThumbnail';
import { isBuiltInIconKey } from '../../../matching/builtInIcons';
import type { LabelReference } from '../../../types/records';

interface Props {
  label: LabelReference;
  onPress: () => void;
}

export function LabelSummary({ label, onPress }: Props) {
  const { t } = useTranslation();

  function getTitle() {
    if (label.method === 'qr') return t('boxes.detail.qrLabel');
    if (label.method === 'text') return t('boxes.detail.textLabel', { text: label.text });
    if (!isBuiltInIconKey(label.iconKey)) return t('boxes.detail.photoLabel');
    return t('boxes.detail.iconLabel', { name: t(`labels.icons.${label.iconKey}`) });
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <LabelThumbnail label={label} size={48} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {getTitle()}
        </AppText>
        <AppText variant="mono" color="textMuted">
          {t('boxes.detail.registered', { date: new Date(label.updatedAt) })}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
});
