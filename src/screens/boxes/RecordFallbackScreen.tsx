import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';

interface Props {
  recordType: 'space' | 'location' | 'box';
  query: UseQueryResult;
}

/** Replaces a screen whose record is loading, failed to load or has been deleted. */
export function RecordFallbackScreen({ recordType, query }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        {query.isPending && <SkeletonList />}
        {query.isError && <ErrorState onRetry={() => query.refetch()} />}
        {query.isSuccess && (
          <EmptyState
            icon="help"
            tone="highlight"
            title={t('boxes.missingTitle')}
            message={t(`common.errors.notFound.${recordType}`)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
