import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
/** Waits until the button named `name` is enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name }));
}
