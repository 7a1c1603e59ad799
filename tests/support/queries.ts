import { screen } from '@testing-library/react-native';

/** Returns `element` or its nearest ancestor that satisfies `predicate`. */
export function findAncestor(element, predicate) {
  return predicate(element) ? element : findAncestor(element.parent, predicate);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getVisibleTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.children.join(''));
}

/** Returns the accessibility label of each tape in the Library's grid. */
export function getLibraryLabels() {
  return screen.queryAllByLabelText(/, \d+ songs?/).map((cell) => cell.props.accessibilityLabel);
}

export function isPaywallOpen() {
  return screen.queryByRole('heading', { name: 'Dearside Premium' }) !== null;
}
