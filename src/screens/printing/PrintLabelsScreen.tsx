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

  if (boxes && boxes.length > 0) return <BoxPrintJobForm boxes={boxes} />;
  return (
    <ScreenBody>
      {status === 'pending' && (
        <>
          <Skeleton height={72} />
          <Skeleton height={520} />
        </>
      )}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          icon="print-outline"
          title={t('printing.empty.title')}
          message={t('printing.empty.message')}
        >
          <Button label={t('printing.empty.action')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </ScreenBody>
  );
}
