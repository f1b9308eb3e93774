import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useBoxQuery } from '../../hooks/useBoxes';
import type { StackScreenProps } from '../../navigation/routes';
import { LabelEditor } from './LabelEditor';

export function ShowLabelScreen({ route }: StackScreenProps<'ShowLabel'>) {
  const { t } = useTranslation();
  const { data: box, status, refetch } = useBoxQuery(route.params.boxId);
  if (box) return <LabelEditor box={box} />;

  return (
    <Screen>
      <ScreenHeader title={t('labels.title')} />
      <ScreenBody>
        {status === 'pending' &&
          [48, 356].map((height) => <Skeleton key={height} height={height} />)}
        {status === 'error' && <ErrorState onRetry={refetch} />}
        {status === 'success' && (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('labels.deleted.title')}
            message={t('labels.deleted.message')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
