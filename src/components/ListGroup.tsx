import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

interface Props {
  children: ReactNode;
}

/** A card of `ListRow`s. */
export function ListGroup({ children }: Props) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { paddingVertical: 4 },
});
