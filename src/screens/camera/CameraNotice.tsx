import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** An announced `Notice` on an opaque background, which keeps it legible over the live view. */
export function CameraNotice(noticeProps: ComponentProps<typeof Notice>) {
  const { colors } = useTheme();
  useAnnouncement(noticeProps.title);
  return (
    <View
      style={{ alignSelf: 'stretch', borderRadius: radii.card, backgroundColor: colors.background }}
    >
      <Notice {...noticeProps} />
    </View>
  );
}
