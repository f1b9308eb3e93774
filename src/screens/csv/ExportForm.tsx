import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { OptionRow } from '../../components/OptionRow';
import { ScreenBody } from '../../components/ScreenBody';
import { Section } from '../../components/Section';
import { EXPORT_COLUMNS } from '../../csv/serializeBoxes';
import { spacing } from '../../theme/metrics';
import type { Space } from '../../types/records';
import { JobProgress } from './JobProgress';
import { useCsvExport } from './useCsvExport';

interface Props {
  currentSpace: Space;
  totalBoxCount: number;
}

export function ExportForm({ currentSpace, totalBoxCount }: Props) {
  const { t } = useTranslation();
  const { exportBoxes, isPending, isError, progress } = useCsvExport();
  const [includesAllSpaces, setIncludesAllSpaces] = useState(true);
  const boxCount = includesAllSpaces ? totalBoxCount : currentSpace.boxCount;

  return (
    <ScreenBody
      footer={
        <>
          {isError && <Notice tone="danger" message={t('csv.export.failed')} />}
          {isPending && <JobProgress job="export" progress={progress} />}
          <Button
            label={t('csv.export.confirm', { count: boxCount })}
            icon="share-outline"
            isLoading={isPending}
            isDisabled={boxCount === 0}
            onPress={() => exportBoxes(includesAllSpaces ? null : currentSpace)}
          />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.headline}>
          <IconTile icon="grid-outline" tone="accent" size={52} />
          <View style={styles.text}>
            <AppText variant="heading">{t('csv.export.headline')}</AppText>
            <AppText variant="bodySmall" color="textMuted">
              {t('csv.export.message')}
            </AppText>
          </View>
        </View>
        <Section title={t('csv.export.columns')}>
          <View style={styles.columns}>
            {EXPORT_COLUMNS.map((column) => (
              <Badge key={column} label={column} tone="neutral" />
            ))}
          </View>
        </Section>
      </Card>
      <Section title={t('csv.export.scope')}>
        <View role="radiogroup" aria-label={t('csv.export.scope')}>
          <ListGroup>
            <OptionRow
              icon="albums-outline"
              title={t('common.allSpaces')}
              subtitle={t('common.boxCount', { count: totalBoxCount })}
              isSelected={includesAllSpaces}
              onPress={() => setIncludesAllSpaces(true)}
            />
            <OptionRow
              icon="home-outline"
              title={currentSpace.name}
              subtitle={t('common.boxCount', { count: currentSpace.boxCount })}
              isSelected={!includesAllSpaces}
              onPress={() => setIncludesAllSpaces(false)}
            />
          </ListGroup>
        </View>
      </Section>
      <Notice tone="neutral" icon="images-outline" message={t('csv.export.textOnly')} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
