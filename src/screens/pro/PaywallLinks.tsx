import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { MIN_TOUCH_TARGET_SIZE } from '../../theme/metrics';

interface Props {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => Promise<void>;
}

export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleRestore = useExclusiveAction(onRestore);

  const renderLabel = (label: string) => (
    <AppText variant="bodySmall" color="textMuted" style={styles.label}>
      {label}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Touchable
        disabled={isRestoreDisabled}
        onPress={() => void handleRestore()}
        style={styles.link}
      >
        {renderLabel(t(isRestoring ? 'pro.links.restoring' : 'pro.links.restore'))}
      </Touchable>
      <Touchable role="link" onPress={() => navigation.navigate('Privacy')} style={styles.link}>
        {renderLabel(t('pro.links.privacy'))}
      </Touchable>
      <Touchable role="link" onPress={() => navigation.navigate('Terms')} style={styles.link}>
        {renderLabel(t('pro.links.terms'))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  link: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
