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
      <View style={styles.text}>
        <AppText variant="title" style={styles.path}>
          {t('common.locationPath', { location: box.locationName, shelf: box.shelf })}
        </AppText>
        <AppText variant="mono" color="textMuted">
          {box.spaceName}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t('boxes.move.action')}
        onPress={() => setIsMoveSheetOpen(true)}
        style={styles.moveButton}
      />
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
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 6 },
  text: { flex: 1 },
  path: { fontSize: 18, lineHeight: 23 },
  moveButton: { maxWidth: '42%', marginLeft: -10 },
});
