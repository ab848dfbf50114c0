// The pure entry point does not register the library's cleanup; see setup.ts.
import { screen } from '@testing-library/react-native/pure';

interface HostNode {
  type: string;
  props: Record<string, unknown>;
  children: (HostNode | string)[] | null;
}

/** The handlers that the host views of Pressable and of custom controls receive. */
const CONTROL_HANDLERS = ['onClick', 'onAccessibilityAction'];

/** Native controls, whose role the platform supplies. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider'];

function isHidden({ props }: HostNode): boolean {
  return props['aria-hidden'] === true;
}

function isControl({ type, props }: HostNode): boolean {
  if (props.accessible === false) return false;
  if (type === 'Text') return props.onPress !== undefined;
  return NATIVE_CONTROL_TYPES.includes(type) || CONTROL_HANDLERS.some((name) => props[name]);
}

/** Hidden text, such as an icon's glyph, is not part of a name. */
function getAccessibleName(node: HostNode | string): string {
  if (typeof node === 'string') return node;
  if (isHidden(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return String(label ?? (node.children ?? []).map(getAccessibleName).join('')).trim();
}

function findControlViolations(control: HostNode, hasAccessibleAncestor: boolean): string[] {
  const { type, props } = control;
  const name = getAccessibleName(control);
  const role = NATIVE_CONTROL_TYPES.includes(type) ? type : (props.role ?? props.accessibilityRole);
  return [
    !role && `The control "${name}" has no role`,
    !name && `A control with the role ${role} has no accessible name`,
    // VoiceOver treats an accessible view as one element and never enters it.
    hasAccessibleAncestor && `The control "${name}" is inside another accessible element`,
  ].filter((violation) => violation !== false);
}

function findViolations(node: HostNode | string, hasAccessibleAncestor: boolean): string[] {
  if (typeof node === 'string' || isHidden(node)) return [];
  const isAccessible = hasAccessibleAncestor || node.props.accessible === true;
  return [
    ...(isControl(node) ? findControlViolations(node, hasAccessibleAncestor) : []),
    ...(node.children ?? []).flatMap((child) => findViolations(child, isAccessible)),
  ];
}

/** Throws unless every mounted control has a role and a name, and a screen reader can reach it. */
export function assertControlsAreAccessible(): void {
  if (screen.isDetached) return;
  const rootNodes: HostNode[] = [screen.toJSON() ?? []].flat();
  const violations = rootNodes.flatMap((node) => findViolations(node, false));
  if (violations.length > 0) throw new Error(violations.join('\n'));
}
