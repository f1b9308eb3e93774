import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

interface Props extends ComponentProps<typeof Notice> {
  title: string;
  /** Shows only the title, in body text, to fit above the viewfinder of a short screen. */
  isCompact?: boolean;
}

/** An announced `Notice` on an opaque background, which keeps it legible over the live view. */
export function CameraNotice({ title, message, isCompact, ...noticeProps }: Props) {
  const styles = useStyles(createStyles);
  useAnnouncement(title);
  return (
    <View style={styles.background}>
      <Notice {...noticeProps} {...(isCompact ? { message: title } : { title, message })} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    background: {
      alignSelf: 'stretch',
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
  });
}
