import { notificationAsync } from 'expo-haptics';
import { createDeviceHaptics } from './haptics';

jest.mock('expo-haptics');

it.each(['success', 'warning'])('plays the %s notification pattern', (feedback) => {
  notificationAsync.mockResolvedValue();

  createDeviceHaptics().playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
