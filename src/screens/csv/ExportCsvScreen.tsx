import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useSpacesQuery } from '../../hooks/useSpaces';
import type { StackScreenProps } from '../../navigation/routes';
import { ExportForm } from './ExportForm';

export function ExportCsvScreen({ navigation }: StackScreenProps<'ExportCsv'>) {
  const { t } = useTranslation();
  const { data: spaces = [], status, refetch } = useSpacesQuery();
  const currentSpace = useCurrentSpace();
  const totalBoxCount = spaces.reduce((sum, space) => sum + space.boxCount, 0);

  return (
    <Screen>
      <ScreenHeader title={t('csv.export.title')} />
      {currentSpace && totalBoxCount > 0 ? (
        <ExportForm currentSpace={currentSpace} totalBoxCount={totalBoxCount} />
      ) : (
        <ScreenBody>
          {status === 'pending' && <SkeletonList rowCount={3} rowHeight={120} />}
          {status === 'error' && <ErrorState onRetry={refetch} />}
          {status === 'success' && (
            <EmptyState
              icon="grid-outline"
              title={t('csv.export.empty.title')}
              message={t('csv.export.empty.message')}
            >
              <Button
                label={t('csv.openBoxes')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Boxes' })}
              />
            </EmptyState>
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
