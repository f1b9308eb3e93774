import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useBoxQuery } from '../../../hooks/useBoxes';
import type { StackScreenProps } from '../../../navigation/routes';
import { ConflictNotice } from '../../account/ConflictNotice';
import { RecordFallbackScreen } from '../RecordFallbackScreen';
import { useBoxDeletion } from '../useBoxDeletion';
import { BoxDetailLayout } from './BoxDetailLayout';
import { LabelSummary } from './LabelSummary';
import { LocationCard } from './LocationCard';

export function BoxDetailScreen({ route, navigation }: StackScreenProps<'BoxDetail'>) {
  const { boxId } = route.params;
  const { t } = useTranslation();
  const boxQuery = useBoxQuery(boxId);
  const confirmAndDelete = useBoxDeletion();
  const box = boxQuery.data;
  const openShowLabel = () => navigation.navigate('ShowLabel', { boxId });

  async function deleteBox(boxName: string) {
    if (await confirmAndDelete([boxId], boxName)) navigation.goBack();
  }

  if (!box) return <RecordFallbackScreen recordType="box" query={boxQuery} />;

  return (
    <BoxDetailLayout
      box={box}
      header={
        <ScreenHeader
          trailing={
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('boxes.detail.delete')}
              onPress={() => deleteBox(box.name)}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditBox', { boxId })}
          />
          <Button icon="pricetag" label={t('boxes.detail.showLabel')} onPress={openShowLabel} />
        </ButtonRow>
      }
    >
      <AppText role="heading" variant="display">
        {box.name}
      </AppText>
      <LocationCard box={box} />
      <ConflictNotice boxId={boxId} />
      {!box.label && (
        <Notice
          tone="highlight"
          icon="pricetag-outline"
          title={t('boxes.detail.setUpLabel')}
          message={t('boxes.detail.setUpLabelMessage')}
          onPress={openShowLabel}
        />
      )}
      <Section title={t('boxes.fields.description')}>
        <Card>
          <AppText selectable color={box.description ? 'text' : 'textMuted'}>
            {box.description || t('boxes.detail.noDescription')}
          </AppText>
        </Card>
      </Section>
      {box.notes !== '' && (
        <Section title={t('boxes.fields.notes')}>
          <Card>
            <AppText selectable>{box.notes}</AppText>
          </Card>
        </Section>
      )}
      {box.label && (
        <Section title={t('boxes.fields.label')}>
          <LabelSummary label={box.label} onPress={openShowLabel} />
        </Section>
      )}
      <AppText variant="mono" color="textMuted" align="center">
        {t('boxes.detail.updated', { date: new Date(box.updatedAt) })}
      </AppText>
    </BoxDetailLayout>
  );
}
