import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/ScreenBody';
import { ExampleTable } from './ExampleTable';

interface Props {
  onChooseFile: () => Promise<void>;
}

export function ImportIntroduction({ onChooseFile }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenBody
      footer={
        <Button
          label={t('csv.import.chooseFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      <EmptyState
        icon="download-outline"
        title={t('csv.import.headline')}
        message={t('csv.import.message')}
      >
        <ExampleTable />
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t('csv.import.columns')}
        </AppText>
      </EmptyState>
      <Notice tone="neutral" icon="images-outline" message={t('csv.import.textOnly')} />
    </ScreenBody>
  );
}
