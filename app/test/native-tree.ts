// These read the JSON tree, which is much faster than Testing Library's queries on a whole app.
import { screen } from '@testing-library/react-native';

const getRoot = () => ({ type: 'Root', props: {}, children: [screen.toJSON()].flat() });
const isControl = ({ type, props }) => type === 'TextInput' || props.onClick !== undefined;

/** `isIncluded` prunes a node together with its subtree. */
function listDescendants(node, isIncluded = (_node) => true) {
  return (node.children ?? [])
    .filter((child) => typeof child !== 'string' && isIncluded(child))
    .flatMap((child) => [child, ...listDescendants(child, isIncluded)]);
}

function hasAccessibleName(node) {
  return [node, ...listDescendants(node)].some(
    ({ type, props }) => type === 'Text' || props.accessibilityLabel || props['aria-label'],
  );
}

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(listStringsOutsideText);
}

export function listVisibleRoles(): string[] {
  const visibleNodes = listDescendants(getRoot(), ({ props }) => !props['aria-hidden']);
  return visibleNodes.flatMap(({ props }) => props.role ?? []);
}

/** Lists what a browser tolerates in the rendered tree, but a phone or its screen reader does not. */
export function listNativeProblems(): string[] {
  const root = getRoot();
  const problems = listStringsOutsideText(root).map((text) => `"${text}" is outside <Text>`);

  for (const node of listDescendants(root)) {
    const { accessible, role = node.type } = node.props;
    if (isControl(node) && !hasAccessibleName(node)) problems.push(`A ${role} has no name`);
    if (accessible && listDescendants(node).some(isControl))
      problems.push(`An accessible ${role} hides a control from the screen reader`);
  }
  return problems;
}
