import { act, fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/src/storage/tapeWriteQueue';

import { findAncestor } from './queries';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the action that opened the Paywall or Connect Services to continue. */
export function waitForSheetToClose() {
  return advanceTime(600);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function answerAlert(device, label) {
  const { alerts } = device.services;
  const { buttons, resolve } = alerts.current;
  alerts.current = null;
  await act(async () => resolve(buttons.find((button) => button.label === label).id));
  await advanceTime(0);
}

export async function setOnline(device, isOnline) {
  await act(async () => device.fakes.network.setOnline(isOnline));
}

/** Opens a tape from the Library. */
export function openTape(title = 'Late Night Drive') {
  return pressButton(title);
}

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_DELAY_MS);
}

export function waitForUnwrap() {
  return advanceTime(2500);
}

export async function searchSongs(query) {
  await enterText('Search songs', query);
  await advanceTime(300);
  await advanceTime(0);
}

export async function subscribeOnPaywall() {
  await pressButton('Subscribe');
  await waitForSheetToClose();
}

/** Both taps land before any timer or promise settles. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  const pressable = findAncestor(button, (node) => node.props.onPress);
  const { onPress } = pressable.props;
  await act(async () => {
    onPress();
    onPress();
  });
  await advanceTime(0);
}
