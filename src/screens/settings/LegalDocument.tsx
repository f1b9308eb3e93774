import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';

interface Props {
  documentKey: 'privacy' | 'terms';
  icon: IconName;
}

/** Each section is focusable, so that a keyboard can scroll through the text. */
export function LegalDocument({ documentKey, icon }: Props) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${documentKey}`, { returnObjects: true });
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        <Notice tone="accent" icon={icon} message={summary} />
        {Object.values(sections).map((section) => (
          <View key={section.title} tabIndex={0} style={styles.section}>
            <AppText role="heading" variant="heading">
              {section.title}
            </AppText>
            <AppText selectable color="textMuted">
              {section.body}
            </AppText>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
