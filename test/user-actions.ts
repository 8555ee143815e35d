import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './device-events';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

/** Presses a button whose handler is asynchronous, and waits for the handler to end. */
export async function pressAsyncButton(name: string | RegExp) {
  await pressButton(name);
  await advanceTime(0);
}

export async function selectTab(name: Name) {
  await pressControl('tab', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
