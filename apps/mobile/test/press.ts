import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control, presses it, and lets the updates that follow settle. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
