import { act, screen } from '@testing-library/react-native';

import { CassetteThumbnail } from '@/src/components/cassette/CassetteThumbnail';
import { TrackRow } from '@/src/components/editor/TrackRow';
import { TapeCell } from '@/src/components/library/TapeCell';

import { getTopList } from './gestures';
import { onAppRender } from './renderApp';
import { advanceTime, enterText } from './userActions';

const PHONE_VIEWPORT = { width: 390, height: 784 };
const GRID_ROW_HEIGHT = 176;

/** `Component` is a memoized component. */
function findInstances(Component) {
  return screen.UNSAFE_queryAllByType(Component.type);
}

/** Each render of a component gives its root element a new props object. */
function getRenderedProps(Component) {
  return findInstances(Component).map((instance) => instance.children[0].props);
}

export async function countRendersDuring(durationMs) {
  // Lets the screen finish its own start-up renders.
  await advanceTime(1000);
  onAppRender.mockClear();
  await advanceTime(durationMs);
  return onAppRender.mock.calls.length;
}

/** Types into the editor's field and counts the track rows and Library cells that re-render. */
export async function countKeystrokeRenders(fieldLabel) {
  const previousProps = new Set([TrackRow, TapeCell].flatMap(getRenderedProps));
  await enterText(fieldLabel, 'x');
  const countRenders = (Component) =>
    getRenderedProps(Component).filter((props) => !previousProps.has(props)).length;
  return { trackRows: countRenders(TrackRow), libraryCells: countRenders(TapeCell) };
}

/** Reports the grid's layout as a phone does, then counts its cassettes once no more mount. */
export async function countMountedCassettes() {
  const list = getTopList();
  const { onLayout, onContentSizeChange } = list.findByType('RCTScrollView').props;
  const rows = list.findAll((node) => node.type === 'View' && node.props.onFocusCapture);
  const cassetteCount = findInstances(CassetteThumbnail).length;
  await act(async () => {
    onLayout({ nativeEvent: { layout: PHONE_VIEWPORT } });
    onContentSizeChange(PHONE_VIEWPORT.width, rows.length * GRID_ROW_HEIGHT);
    rows.forEach((row, index) =>
      row.props.onLayout({
        nativeEvent: { layout: { y: index * GRID_ROW_HEIGHT, height: GRID_ROW_HEIGHT } },
      })
    );
  });
  await advanceTime(500);
  return findInstances(CassetteThumbnail).length > cassetteCount
    ? countMountedCassettes()
    : cassetteCount;
}
