import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

/** Replaces the text of the input labelled `label`. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
