import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSpacesQuery } from '../../hooks/useSpaces';
import type { ScanSession } from '../../scanning/scanSession';
import { CandidateRow } from './CandidateRow';
import { RecognizedTextRow } from './RecognizedTextRow';
import { UnregisteredCodeNotice } from './UnregisteredCodeNotice';

interface Props {
  session: ScanSession;
  onOpenBox: (boxId: string) => void;
  onOpenSearch: () => void;
  onEditText: () => void;
  onScanAgain: () => void;
}

function getOutcome({ candidates, hasUnregisteredCode, source }: ScanSession) {
  if (candidates.length > 0) return 'candidates';
  if (hasUnregisteredCode) return 'unregistered';
  return source === 'photo' ? 'noPhotoMatch' : 'noTextMatch';
}

export function ScanResults({ session, onOpenBox, onOpenSearch, onEditText, onScanAgain }: Props) {
  const { t } = useTranslation();
  const { candidates } = session;
  const spaceCount = useSpacesQuery().data?.length ?? 0;
  const outcome = getOutcome(session);
  const title = t(`scan.${outcome}.title`, { count: candidates.length });
  useAnnouncement(title);

  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {t(`scan.${outcome}.message`)}
        </AppText>
      </View>
      {outcome === 'candidates' && session.hasUnregisteredCode && <UnregisteredCodeNotice />}
      {candidates.map((candidate) => (
        <CandidateRow
          key={candidate.boxId}
          candidate={candidate}
          showsSpace={spaceCount > 1}
          onPress={() => onOpenBox(candidate.boxId)}
        />
      ))}
      <RecognizedTextRow recognizedLines={session.recognizedLines} onPress={onEditText} />
      {candidates.length === 0 && (
        <Button label={t('scan.trySearch')} variant="highlight" onPress={onOpenSearch} />
      )}
      <Button label={t('scan.scanAgain')} variant="outline" onPress={onScanAgain} />
    </>
  );
}
