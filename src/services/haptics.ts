export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a device without a vibration motor plays nothing. */
  playFeedback(feedback: HapticFeedback): void;
}
