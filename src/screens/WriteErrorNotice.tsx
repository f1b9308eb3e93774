import { Notice } from '../components/Notice';
import { useErrorMessage } from '../hooks/useErrorMessage';

interface Props {
  error: unknown;
}

export function WriteErrorNotice({ error }: Props) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
