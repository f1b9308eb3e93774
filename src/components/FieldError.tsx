import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props {
  message: string | undefined;
}

export function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="bodySmall" color="danger">
      {message}
    </AppText>
  );
}
