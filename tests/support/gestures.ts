import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { findAncestor } from './queries';
import { advanceTime } from './userActions';

const ROW_SIZE = { width: 360, height: 60 };

/** The host view of each cell in the editor's list: the tracks and the divider between sides. */
function getCells() {
  return screen.UNSAFE_root.findAll((node) => node.type.name === 'CellRendererComponent').map(
    (cell) => cell.find((node) => node.type === 'View' && node.props.onLayout)
  );
}

/** Supplies the measurements that a phone would, with every cell at the same height. */
async function layoutCells() {
  for (const [index, cell] of getCells().entries()) {
    const layout = { x: 0, y: index * ROW_SIZE.height, ...ROW_SIZE };
    View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) =>
      onSuccess(layout.x, layout.y, layout.width, layout.height)
    );
    await act(async () => cell.props.onLayout({ nativeEvent: { layout } }));
  }
  const viewableItems = getCells().map((_cell, index) => ({ index, isViewable: true }));
  const list = getTopList();
  const layout = { ...ROW_SIZE, height: 40 * ROW_SIZE.height };
  await act(async () => {
    list.props.onViewableItemsChanged({ viewableItems });
    list.props.onContentSizeChange(layout.width, layout.height);
  });
  fireEvent(list, 'layout', { nativeEvent: { layout } });
}

/** Moves the nearest pan gesture around `element` by `translation`, holds it, then releases it. */
async function panElement(element, translation) {
  const { handlers } = findAncestor(
    element,
    (node) => node.props.gesture?.handlerName === 'PanGestureHandler'
  ).props.gesture;
  const event = { translationX: 0, translationY: 0, velocityX: 0, ...translation };
  await act(async () => {
    handlers.onTouchesDown?.({});
    handlers.onBegin?.({ state: State.BEGAN });
    handlers.onStart?.({ state: State.ACTIVE });
  });
  await advanceTime(50);
  await act(async () => handlers.onUpdate({ ...event, state: State.ACTIVE }));
  await advanceTime(500);
  await act(async () => handlers.onEnd({ ...event, state: State.END }));
  await advanceTime(2000);
}

export function pressDragHandle(side, position) {
  const testId = `drag-handle-${side}${position}`;
  fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'pressIn');
}

/** Drags a track down by `rowCount` rows, or up when negative. The divider counts as a row. */
export async function dragTrack(side, position, rowCount) {
  await layoutCells();
  pressDragHandle(side, position);
  // A row takes its neighbour's index once it overlaps more than half of it.
  await panElement(getTopList(), {
    translationY: (rowCount - Math.sign(rowCount) / 4) * ROW_SIZE.height,
  });
}

export function getCellTranslations() {
  return getCells().map((cell) => getAnimatedStyle(cell).transform[0].translateY);
}

export function swipeTrackLeft(name, distance = 200) {
  const row = screen.getByRole('button', { name });
  fireEvent(row, 'layout', { nativeEvent: { layout: ROW_SIZE } });
  return panElement(row, { translationX: -distance });
}

/** The virtualized list of the top screen. */
export function getTopList() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1);
}

export async function scrollToListEnd() {
  await act(async () => getTopList().props.onEndReached?.());
  await advanceTime(0);
}

/** Picks an item from the native menu that is attached to the button named `triggerName`. */
export async function selectMenuItem(triggerName, title) {
  const trigger = screen.getByRole('button', { name: triggerName });
  const { actions, onPressAction } = findAncestor(
    trigger,
    (node) => node.props.onPressAction
  ).props;
  expect(actions.map((action) => action.title)).toContain(title);
  await act(async () => void onPressAction({ nativeEvent: { event: title } }));
  await advanceTime(0);
}

export async function runAccessibilityAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}
