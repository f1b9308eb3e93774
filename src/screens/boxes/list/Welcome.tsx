import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useIsSyncAvailable, useSyncSettingsQuery } from '../../../hooks/useSync';
import { useTabBarClearance } from '../../../navigation/tabBarMetrics';
import { spacing } from '../../../theme/metrics';
import { useSyncActions } from '../../account/useSyncActions';
import { WelcomeIllustration } from './WelcomeIllustration';

const FEATURES = [
  { key: 'record', icon: 'cube-outline', tone: 'accent' },
  { key: 'label', icon: 'pricetag-outline', tone: 'highlight' },
  { key: 'find', icon: 'scan-outline', tone: 'primary' },
] as const;

/** The Boxes tab before the first Space exists. */
export function Welcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const isShortScreen = useIsShortScreen();
  const { setUpSync } = useSyncActions();
  const { data: syncSettings } = useSyncSettingsQuery();
  const canOfferSync = useIsSyncAvailable() && !syncSettings?.enabled;

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <ScrollView
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}
      >
        <WelcomeIllustration height={isShortScreen ? 80 : 182} />
        <View style={styles.heading}>
          <AppText role="heading" variant={isShortScreen ? 'title' : 'display'} align="center">
            {t('boxes.welcome.title')}
          </AppText>
          {!isShortScreen && (
            <AppText variant="bodySmall" color="textMuted" align="center">
              {t('boxes.space.introduction')}
            </AppText>
          )}
        </View>
        {FEATURES.map(({ key, icon, tone }) => (
          <View key={key} style={styles.feature}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.featureText}>
              <AppText variant="heading">{t(`boxes.welcome.${key}.title`)}</AppText>
              <AppText variant="bodySmall" color="textMuted">
                {t(`boxes.welcome.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('boxes.welcome.createSpace')}
          onPress={() => navigation.navigate('SpaceEditor', {})}
        />
        {canOfferSync && (
          <Button variant="text" label={t('boxes.welcome.turnOnSync')} onPress={setUpSync} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.card, paddingHorizontal: 30, paddingVertical: spacing.screen },
  compactContent: { gap: 8, paddingHorizontal: spacing.screen, paddingVertical: 8 },
  heading: { gap: 6, marginVertical: 6 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  featureText: { flex: 1 },
  actions: { gap: 4, paddingHorizontal: spacing.screen, paddingTop: 8 },
});
