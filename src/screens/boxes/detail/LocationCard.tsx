import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { Box } from '../../../types/records';
import { MoveSheet } from '../MoveSheet';

interface Props {
  box: Box;
}

export function LocationCard({ box }: Props) {
  const { t } = useTranslation();
  const [isMoveSheetOpen, setIsMoveSheetOpen] = useState(false);
  const closeMoveSheet = () => setIsMoveSheetOpen(false);

  return (
    <Card tone="accent" style={styles.card}>
      <Icon name="location" size={24} color="accentText" />
      <View style={styles.fill}>
        <AppText variant="title" style={styles.path}>
          {t('common.locationPath', { location: box.locationName, shelf: box.shelf })}
        </AppText>
        <View style={styles.row}>
          <AppText variant="mono" color="textMuted" numberOfLines={1} style={styles.fill}>
            {box.spaceName}
          </AppText>
          <Button
            variant="text"
            label={t('boxes.move.action')}
            onPress={() => setIsMoveSheetOpen(true)}
          />
        </View>
      </View>
      {isMoveSheetOpen && (
        <MoveSheet
          boxIds={[box.id]}
          currentLocationId={box.locationId}
          onMoved={closeMoveSheet}
          onClose={closeMoveSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  // The Move button's touch target supplies the bottom and right padding.
  card: { flexDirection: 'row', gap: 10, paddingRight: 6, paddingBottom: 0 },
  path: { marginBottom: -10, paddingRight: 8, fontSize: 18, lineHeight: 23 },
});
