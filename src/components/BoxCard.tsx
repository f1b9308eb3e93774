import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoxSummary } from '../types/records';
import { BoxThumbnail } from './BoxThumbnail';
import { Card } from './Card';

interface Props extends ComponentProps<typeof Card> {
  box: BoxSummary;
  /** The lines of text beside the thumbnail. */
  children: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a box in a list. */
export function BoxCard({ box, children, trailing, style, ...cardProps }: Props) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <BoxThumbnail box={box} size={60} />
      <View style={styles.text}>{children}</View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  text: { flex: 1 },
});
