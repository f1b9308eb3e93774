import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { StateIllustration } from './StateIllustration';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step, usually one `Button`. */
  children?: ReactNode;
}

/** An illustrated message, centred in the available space. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <StateIllustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingVertical: 20,
  },
  text: { width: '100%', maxWidth: 300, gap: 6 },
});
