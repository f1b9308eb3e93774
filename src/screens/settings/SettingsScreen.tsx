import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { TabTitle } from '../../components/TabTitle';
import { useTabBarClearance } from '../../navigation/tabBarMetrics';
import { SyncSettingsSection } from '../account/SyncSettingsSection';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { ProCard } from './ProCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  return (
    <Screen>
      <TabTitle title={t('common.tabs.Settings')} />
      <ScreenBody contentStyle={{ paddingBottom }}>
        <ProCard />
        <SyncSettingsSection />
        <DataSection />
        <AppearanceSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
