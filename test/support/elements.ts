/** Queries by role and accessible name. While a modal is open, they find only its controls. */
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export type Name = string | RegExp;

export function queryModal() {
  return screen.container.queryAll((element) => element.type === 'Modal').at(-1) ?? null;
}

export function getModal() {
  const modal = queryModal();
  if (!modal) throw new Error('Expected an open sheet or dialog');
  return modal;
}

function getInteractiveScope() {
  const modal = queryModal();
  return modal ? within(modal) : screen;
}

export const getButton = (name: Name) => getInteractiveScope().getByRole('button', { name });
export const queryButton = (name: Name) => getInteractiveScope().queryByRole('button', { name });
export const getHeading = (name: Name) => getInteractiveScope().getByRole('heading', { name });
const queryHeading = (name: Name) => getInteractiveScope().queryByRole('heading', { name });
export const getCheckbox = (name: Name) => getInteractiveScope().getByRole('checkbox', { name });
export const getRadio = (name: Name) => getInteractiveScope().getByRole('radio', { name });
export const getSwitch = (name: Name) => getInteractiveScope().getByRole('switch', { name });
export const getSlider = (name: Name) => getInteractiveScope().getByRole('adjustable', { name });
export const getField = (label: Name) => getInteractiveScope().getByLabelText(label);

export const getCard = (name: string) => getButton(new RegExp(`^${RegExp.escape(name)}, `));
export const getProgressBar = () => screen.getByRole('progressbar');
export const getDailyChart = () => getSlider(/^Chart of stars and setbacks by day/);
export const queryCelebration = () => queryHeading(/^You did it, /);
export const queryWelcome = () => queryHeading('Notice the good moments.');

export function getLabel({ props }: Pick<TestInstance, 'props'>): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the names of the buttons that match `name`, in screen order. */
export function listButtonNames(name: Name) {
  return getInteractiveScope().queryAllByRole('button', { name }).map(getLabel);
}

export const listDayRows = () => listButtonNames(/: (No entries|.*, net .*)$/);
export const listEntryRows = () => listButtonNames(/^(Star|Setback)( at |, time not known)/);
export const listPastGoalRows = () => listButtonNames(/, (Achieved|Abandoned)/);

/** Returns the names of the people on the list, in screen order. */
export function listCardNames() {
  return screen.queryAllByHintText('Opens the board').map((card) => getLabel(card)?.split(',')[0]);
}

/** Returns the value of the figure whose accessible name is "`title`: value". */
export function readFigure(title: string) {
  const prefix = new RegExp(`^${title}: `);
  return getLabel(screen.getByLabelText(prefix))?.replace(prefix, '');
}

/** Returns the `backgroundColor` of `element` or of its nearest ancestor that has one. */
export function getBackgroundColor(element: TestInstance | null): string | undefined {
  if (!element) return undefined;
  return (
    StyleSheet.flatten(element.props.style)?.backgroundColor ?? getBackgroundColor(element.parent)
  );
}
