import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useLabelIndexQuery } from '../../hooks/useLabelIndex';
import { Scanner } from './Scanner';

export function ScanScreen() {
  const { data, isError, refetch } = useLabelIndexQuery();
  if (!data) return <Screen>{isError && <ErrorState onRetry={refetch} />}</Screen>;
  return <Scanner labelIndex={data.labelIndex} hasLabels={data.labelCount > 0} />;
}
