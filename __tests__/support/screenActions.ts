import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}
