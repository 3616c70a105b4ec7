import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** The role that React Navigation gives a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TRANSITION_STEP_MS = 100;
const TRANSITION_STEP_COUNT = 4;

/** A string outside <Text> is an error on a phone, but the test renderer accepts it. */
function listStringsOutsideText(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node && node.type !== 'Text' ? listStringsOutsideText(node.children) : [];
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Lets requests and animations finish. React renders only at the end of each `act`, so a render
 * that starts a request or an animation needs a further step.
 */
export async function finishTransitions() {
  for (let step = 0; step < TRANSITION_STEP_COUNT; step++) await advanceTime(TRANSITION_STEP_MS);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await finishTransitions();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await finishTransitions();
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
