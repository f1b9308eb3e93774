import { useNavigation } from '@react-navigation/native';
import type { PrintScope } from '../../../navigation/routes';
import { useProGate } from '../../../pro/useProGate';

/** Returns a function that opens Print labels for `scope`, after the Paywall if necessary. */
export function useOpenPrintLabels(): (scope: PrintScope) => Promise<void> {
  const navigation = useNavigation();
  const { requirePro } = useProGate();

  return async (scope) => {
    if (await requirePro('print')) navigation.navigate('PrintLabels', { scope });
  };
}
