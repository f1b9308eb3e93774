import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useBoxSummariesQuery } from '../../hooks/useBoxes';
import type { StackScreenProps } from '../../navigation/routes';
import { MAX_LABEL_COUNT } from '../../printing/labelDocument';
import type { BoxFilter } from '../../types/records';
import { BoxPrintJobForm } from './BoxPrintJobForm';
import { PrintJobForm } from './PrintJobForm';

export function PrintLabelsScreen({ route }: StackScreenProps<'PrintLabels'>) {
  const { t } = useTranslation();
  const { scope } = route.params;

  return (
    <Screen>
      <ScreenHeader title={t('printing.title')} />
      {'label' in scope ? (
        <PrintJobForm labels={[scope.label]} title={scope.label.boxName} />
      ) : (
        <BoxScopeContent filter={scope} />
      )}
    </Screen>
  );
}

function BoxScopeContent({ filter }: { filter: BoxFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: boxes, status, refetch } = useBoxSummariesQuery(filter);

  if (status === 'pending') {
    return (
      <ScreenBody>
        <Skeleton height={72} />
        <Skeleton height={60} />
        <Skeleton height={450} />
      </ScreenBody>
    );
  }
  if (status === 'error') {
    return (
      <ScreenBody>
        <ErrorState onRetry={refetch} />
      </ScreenBody>
    );
  }
  if (boxes.length === 0 || boxes.length > MAX_LABEL_COUNT) {
    const reason = boxes.length === 0 ? 'empty' : 'tooMany';
    return (
      <ScreenBody>
        <EmptyState
          icon="print-outline"
          title={t(`printing.${reason}.title`)}
          message={t(`printing.${reason}.message`, { maxCount: MAX_LABEL_COUNT })}
        >
          <Button label={t('printing.backToBoxes')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenBody>
    );
  }
  return <BoxPrintJobForm boxes={boxes} />;
}
