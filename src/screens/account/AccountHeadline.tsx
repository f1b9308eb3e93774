import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function AccountHeadline({ icon, title, message }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone="accent" size={56} />
      </View>
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingVertical: 6 },
  icon: { alignItems: 'center', marginBottom: 4 },
});
