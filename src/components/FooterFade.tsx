import { View } from 'react-native';
import { spacing } from '../theme/metrics';
import { EdgeFade } from './EdgeFade';

/** Softens the edge where scrolling content meets a pinned footer. It takes no layout space. */
export function FooterFade() {
  return (
    <View>
      <EdgeFade edge="bottom" height={spacing.card} />
    </View>
  );
}
