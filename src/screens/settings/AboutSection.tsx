import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { APP_VERSION } from '../../config/app';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.about.title')}>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.version')}
          value={APP_VERSION}
        />
      </ListGroup>
    </Section>
  );
}
