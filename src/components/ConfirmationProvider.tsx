import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationDialog, type Confirmation } from './ConfirmationDialog';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

interface Props {
  children: ReactNode;
}

export function ConfirmationProvider({ children }: Props) {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((supersededRequest) => {
        supersededRequest?.resolve(false);
        return { confirmation, resolve };
      });
    });
  }, []);

  function handleResult(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationDialog confirmation={request.confirmation} onResult={handleResult} />
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  return requestConfirmation;
}
