/** What a user does. Each action resolves after the updates that need no timer have settled. */
import { act, fireEvent, userEvent } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { TestInstance } from 'test-renderer';

import {
  getButton,
  getCard,
  getCheckbox,
  getField,
  getRadio,
  getSwitch,
  type Name,
} from './elements';
import { advanceTime } from './renderApp';

async function pressElement(element: TestInstance) {
  await userEvent.press(element);
  await advanceTime(0);
}

export const pressButton = (name: Name) => pressElement(getButton(name));
export const selectOption = (name: Name) => pressElement(getRadio(name));
export const toggleCheckbox = (name: Name) => pressElement(getCheckbox(name));
export const toggleSwitch = (name: Name) => pressElement(getSwitch(name));

export const openBoard = (name: string) => pressElement(getCard(name));
export const addStar = () => pressButton(/^Add star for [^:]*$/);
export const logSetback = () => pressButton(/^Log setback for [^:]*$/);
export const goBack = () => pressButton('Back');

/** Presses one button `pressCount` times, and waits `intervalMs` after each press. */
export async function pressRepeatedly(name: Name, pressCount: number, intervalMs = 0) {
  const button = getButton(name);
  for (let index = 0; index < pressCount; index += 1) {
    await fireEvent.press(button);
    await advanceTime(intervalMs);
  }
}

/** Replaces the text of the field that has `label`. */
export function enterText(label: Name, text: string) {
  return userEvent.paste(getField(label), text);
}

/** Performs `actionName` as a screen reader does. Throws unless `element` declares the action. */
export async function performAction(element: TestInstance, actionName: string) {
  await userEvent.accessibilityAction(element, actionName);
  await advanceTime(0);
}

export const openCardSheet = (name: string) => performAction(getCard(name), 'longpress');

async function performGesture(testId: string, event = {}) {
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin(event);
    gesture.activate(event);
    gesture.end(event);
  });
  await advanceTime(0);
}

export const tapChart = (x: number) => performGesture('chart-tap', { x });

/** Sends the touch to both React Native's responder and Gesture Handler, as a device does. */
export async function longPressCard(name: string) {
  await userEvent.longPress(getCard(name));
  await performGesture(`long-press-${name.toLowerCase()}`);
}

/** Fills in and saves the open person form. */
export async function savePerson(name: string) {
  await enterText('Name', name);
  await pressButton('Save');
}

/** Fills in and saves the open goal form. */
export async function saveGoal(title: string, target: string) {
  await enterText('Title', title);
  await enterText('Stars to earn', target);
  await pressButton('Save goal');
}

/** Fills in and saves the open note sheet. */
export async function saveNote(note: string) {
  await enterText('What happened?', note);
  await pressButton(/^Save/);
}

export async function deleteEntry(name: Name) {
  await performAction(getButton(name), 'delete');
  await pressButton('Delete');
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
}
