import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONE_TEXT_COLORS, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  /** A `danger` notice is announced as an error. */
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Makes the whole notice a control, with a chevron. */
  onPress?: () => void;
  /** Actions under the message. */
  children?: ReactNode;
}

/** An inline message on a tinted card. */
export function Notice({ tone, message, title, icon, onPress, children }: Props) {
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isError ? message : undefined);

  return (
    <Card tone={tone} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} size={22} color={TONE_TEXT_COLORS[tone]} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="heading">{title}</AppText>}
          <AppText role={isError ? 'alert' : undefined} variant="bodySmall">
            {message}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
