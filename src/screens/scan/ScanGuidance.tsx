import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NO_MATCH_TIMEOUT_MS } from '../../config/scanning';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { StatusChip } from '../camera/StatusChip';

interface Props {
  isReadingPhoto: boolean;
  onOpenSearch: () => void;
}

/** The hint and status under the viewfinder. */
export function ScanGuidance({ isReadingPhoto, onOpenSearch }: Props) {
  const { t } = useTranslation();
  if (isReadingPhoto) return <StatusChip label={t('scan.readingPhoto')} isBusy />;
  return (
    <>
      <AppText
        role="heading"
        variant="title"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('scan.hint')}
      </AppText>
      <StatusChip label={t('scan.methods')} />
      <DelayedSearchLink onOpenSearch={onOpenSearch} />
    </>
  );
}

function DelayedSearchLink({ onOpenSearch }: Pick<Props, 'onOpenSearch'>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const label = t('scan.trySearch');
  useAnnouncement(isVisible ? label : undefined);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NO_MATCH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible && <Button label={label} variant="highlight" onPress={onOpenSearch} />;
}
