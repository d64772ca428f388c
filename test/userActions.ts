import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import type { TestServices } from './createTestServices';
import { emitAppStateChange } from './setup/mockAppState';

/** An update can pass through a query, a render and a navigation in turn, and each needs its own pass. */
const FLUSH_PASS_COUNT = 4;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the promises, timers and renders that the last action started. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) await advanceTime(20);
}

export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

export function selectTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setOnline({ network }: TestServices, isOnline: boolean) {
  act(() => network.setOnline(isOnline));
  await flushUpdates();
}

export async function returnToForeground() {
  act(() => emitAppStateChange('active'));
  await flushUpdates();
}
