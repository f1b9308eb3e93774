import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchStatus } from './SearchStatus';

interface Props {
  hasBoxes: boolean;
}

/** The state of Search before anything is typed. */
export function SearchPrompt({ hasBoxes }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SearchStatus>
      {hasBoxes ? (
        <EmptyState
          icon="search-outline"
          title={t('search.prompt.title')}
          message={t('search.prompt.message')}
        />
      ) : (
        <EmptyState
          icon="cube-outline"
          title={t('search.noBoxes.title')}
          message={t('search.noBoxes.message')}
        >
          <Button
            label={t('search.noBoxes.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Boxes' })}
          />
        </EmptyState>
      )}
    </SearchStatus>
  );
}
