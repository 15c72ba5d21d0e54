function isHidden(props) {
  return props['aria-hidden'] === true || props.importantForAccessibility === 'no-hide-descendants';
}

/** A Pressable renders a host view with `onClick`; a pressable Text keeps `onPress`. */
function isControl({ type, props }) {
  return (
    ['TextInput', 'RCTSwitch', 'AndroidSwitch'].includes(type) ||
    Boolean(props.onClick ?? props.onPress)
  );
}

function hasRoleAndLabel({ type, props }) {
  const hasRole = type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  return hasRole && Boolean(props['aria-label'] ?? props.accessibilityLabel);
}

/** Describes each control in a rendered native tree that lacks a role or a label. */
export function listUnlabelledControls(node): string[] {
  if (Array.isArray(node)) return node.flatMap(listUnlabelledControls);
  if (node === null || typeof node === 'string' || isHidden(node.props)) return [];

  const descendants = listUnlabelledControls(node.children);
  if (!isControl(node) || hasRoleAndLabel(node)) return descendants;
  return [`${node.type} with props ${Object.keys(node.props).join()}`, ...descendants];
}
