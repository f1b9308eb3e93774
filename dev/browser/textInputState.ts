import { TextInput } from 'react-native';

/** The bottom sheet's text input calls this on blur, and react-native-web has only its old name. */
export function polyfillTextInputState() {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
