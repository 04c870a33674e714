import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import type { ChatRow } from '../../../lib/chat/chatRows';

export interface BubbleContentProps {
  row: ChatRow;
  /** The time and the delivery status, which end the bubble. */
  metadata: ReactNode;
  onLongPress(): void;
}

export const bubbleStyles = StyleSheet.create({
  /** Text stands further from the bubble's edge than a tile. */
  text: { paddingHorizontal: 8, paddingTop: 3 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: 3,
    borderRadius: RADIUS.input,
  },
});
