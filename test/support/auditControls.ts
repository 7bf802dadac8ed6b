import { isHiddenFromAccessibility } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { getLabel } from './elements';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
const CONTROL_ROLES = ['adjustable', 'button', ...CHECKABLE_ROLES];
const HANDLER_PROPS = ['onResponderRelease', 'onPress', 'onChangeText', 'onAccessibilityAction'];

/** Controls are identified by their handlers, so that one without a role is found too. */
function isControl(element: TestInstance) {
  return HANDLER_PROPS.some((name) => element.props[name]) && !isHiddenFromAccessibility(element);
}

function hasAccessibleAncestor({ parent }: TestInstance): boolean {
  return parent !== null && (parent.props.accessible === true || hasAccessibleAncestor(parent));
}

function findViolation(control: TestInstance) {
  const { props, type } = control;
  const role = props.role ?? props.accessibilityRole;
  const isChecked = props['aria-checked'] ?? props.accessibilityState?.checked;
  const value = props['aria-valuenow'] ?? props.accessibilityValue?.now;

  if (type !== 'TextInput' && !CONTROL_ROLES.includes(role)) return `has the role ${role}`;
  if (!getLabel(control)) return 'has no name';
  if (CHECKABLE_ROLES.includes(role) && isChecked === undefined) return 'has no checked state';
  if (role === 'adjustable' && value === undefined) return 'has no value';
  if (hasAccessibleAncestor(control)) return 'is inside an accessible container';
  return null;
}

/** Describes each control in `root` that lacks a role, name or state, or cannot be reached. */
export function auditControls(root: TestInstance) {
  const controls = root.queryAll(isControl);
  if (controls.length === 0) throw new Error('Expected at least one control in root');

  return controls.flatMap((control) => {
    const violation = findViolation(control);
    return violation ? [`${control.type} "${getLabel(control)}" ${violation}`] : [];
  });
}
