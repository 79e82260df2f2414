/** Each action waits for its element, and then for the work that it starts. */
import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Lets pending promises, queries and animations finish. */
export async function advanceUiTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressByRole(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceUiTime();
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const chooseOption = (name: Name) => pressByRole('radio', name);
export const toggleSwitch = (name: Name) => pressByRole('switch', name);

export async function openTab(title: string) {
  fireEvent.press(await screen.findByLabelText(`${title} tab`));
  await advanceUiTime();
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceUiTime();
}

export async function chooseDate(fieldLabel: string, date: string) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await fillField('YYYY-MM-DD', date);
  await pressButton('Done');
}
