import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PDF_FILE_TYPE } from '@/constants/fileTypes';
import { buildTape } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { getLastSharedFile } from '@/tests/support/testDevice';
import {
  advanceTime,
  pressButton,
  pressElement,
  selectOption,
  setOnline,
  toggleCheckbox,
  waitForSheetToClose,
} from '@/tests/support/userActions';

async function openJCardRoute(tape, options) {
  const device = await renderApp({ tapes: [tape], subscription: 'annual', ...options });
  await act(async () => router.push(`/tape/${tape.id}/j-card`));
  return device;
}

async function openPreview({ tape = buildTape({ sideACount: 2 }), ...options } = {}) {
  const device = await openJCardRoute(tape, options);
  const layout = { width: 390, height: 500 };
  fireEvent(screen.getByTestId('j-card-viewport'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
  return device;
}

function queryPreviewText(text) {
  const preview = screen.getByRole('img', { name: /^J-Card for / });
  return within(preview).queryByText(text, { includeHiddenElements: true });
}

function getLastDocument(device) {
  return device.services.printing.createPdf.mock.lastCall[0];
}

async function getSettledZoom() {
  await advanceTime(300);
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomed-page')).transform);
}

function performGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('for a free user', () => {
  it('shows the card with a watermark', async () => {
    await openPreview({ subscription: 'none' });

    expect(queryPreviewText('Song A2')).toBeOnTheScreen();
    expect(queryPreviewText('Made with Dearside')).toBeOnTheScreen();
  });

  it('creates no PDF when the Paywall is closed', async () => {
    const device = await openPreview({ subscription: 'none' });

    await pressButton('Export PDF');
    expect(screen.getByText('Dearside Premium')).toBeOnTheScreen();
    await pressButton('Close');
    await waitForSheetToClose();

    expect(device.services.printing.createPdf).not.toHaveBeenCalled();
  });

  it('shares a PDF without a watermark after subscribing', async () => {
    const device = await openPreview({ subscription: 'none' });

    await pressButton('Export PDF');
    await pressButton('Subscribe');
    await waitForSheetToClose();

    expect(getLastSharedFile(device).name).toBe('Late Night Drive.pdf');
    expect(getLastDocument(device).html).not.toMatch(/Dearside/i);
  });
});

describe('for a Premium user', () => {
  it('shows the text of the tape literally, without a watermark', async () => {
    await openPreview({ tape: buildTape({ tracks: [{ title: '<b>R&B</svg> $&' }] }) });

    expect(queryPreviewText('<b>R&B</svg> $&')).toBeOnTheScreen();
    expect(queryPreviewText('Made with Dearside')).toBeNull();
  });

  it('shares a PDF named after the tape while offline', async () => {
    const device = await openPreview();
    await setOnline(device, false);

    await pressButton('Share PDF');

    expect(getLastSharedFile(device)).toEqual({
      name: 'Late Night Drive.pdf',
      type: PDF_FILE_TYPE,
      content: { uri: 'file:///tmp/document.pdf' },
    });
  });

  it('prints the PDF', async () => {
    const device = await openPreview();

    await pressButton('Print');

    expect(device.services.printing.printPdf).toHaveBeenCalledWith('file:///tmp/document.pdf');
  });

  it('embeds only the three fonts that the card uses', async () => {
    const device = await openPreview();

    await pressButton('Print');

    expect(getLastDocument(device).html.match(/base64,Zm9udA==/g)).toHaveLength(3);
  });

  it('shows the progress card and ignores presses while the PDF is being created', async () => {
    const { services } = await openPreview();
    services.printing.createPdf.mockReturnValue(new Promise(() => undefined));
    const printButton = screen.getByRole('button', { name: 'Print' });

    await pressButton('Share PDF');
    await pressElement(printButton);

    expect(screen.getByText('Preparing your J-Card…')).toBeOnTheScreen();
    expect(services.printing.createPdf).toHaveBeenCalledTimes(1);
  });

  it('hides the progress card while the share sheet is open', async () => {
    const { services } = await openPreview();
    services.sharing.shareFile.mockReturnValue(new Promise(() => undefined));

    await pressButton('Share PDF');

    expect(screen.queryByText('Preparing your J-Card…')).toBeNull();
  });
});

describe('options', () => {
  it.each([
    ['US', 'US Letter'],
    ['DE', 'A4'],
  ])('selects the paper of region %s, %s', async (regionCode, expectedPaper) => {
    await openPreview({ device: { appVersion: '1.0.0', regionCode } });

    expect(screen.getByRole('radio', { name: expectedPaper })).toBeChecked();
  });

  it('exports on the selected paper', async () => {
    const device = await openPreview();

    await selectOption('A4');
    await pressButton('Print');

    expect(getLastDocument(device)).toMatchObject({ widthPt: 842, heightPt: 595 });
  });

  it('exports without the shell when Save ink is on', async () => {
    const device = await openPreview();
    await pressButton('Print');
    const fullColorHtml = getLastDocument(device).html;

    await toggleCheckbox('Save ink');
    await pressButton('Print');

    expect(fullColorHtml).toContain('<linearGradient');
    expect(getLastDocument(device).html).not.toContain('<linearGradient');
  });
});

describe('failures', () => {
  it.each([
    ['files', 'readAssetBase64', 'Print', /couldn't be made/],
    ['printing', 'createPdf', 'Share PDF', /couldn't be made/],
    ['printing', 'printPdf', 'Print', /Printing didn't start/],
    ['sharing', 'shareFile', 'Share PDF', /couldn't be shared/],
  ])('shows an error when %s.%s rejects', async (service, method, button, expectedMessage) => {
    const { services } = await openPreview();
    services[service][method].mockRejectedValue(new Error('ENOSPC'));

    await pressButton(button);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.queryByText('Preparing your J-Card…')).toBeNull();
  });

  it('repeats the failed print and clears the error on Try again', async () => {
    const { services } = await openPreview();
    services.printing.printPdf.mockRejectedValueOnce(new Error('No print service'));
    await pressButton('Print');

    await pressButton('Try again');

    expect(services.printing.printPdf).toHaveBeenCalledTimes(2);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('with an empty tape', () => {
  it('asks for a song and offers no export', async () => {
    await openJCardRoute(buildTape());

    expect(screen.getByText('Add a song first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /PDF|Print/ })).toBeNull();
  });

  it('opens Track Search from Add songs', async () => {
    const tape = buildTape();
    await openJCardRoute(tape, { connectedServices: ['spotify'] });

    await pressButton('Add songs');

    expect(screen).toHavePathname(`/tape/${tape.id}/add-tracks`);
  });
});

describe('zoom', () => {
  it('enlarges the page with Zoom in', async () => {
    await openPreview();
    const initialZoom = await getSettledZoom();

    await pressButton('Zoom in');

    expect((await getSettledZoom()).scale).toBeGreaterThan(initialZoom.scale);
  });

  it('disables Zoom out when the whole page is visible', async () => {
    await openPreview();

    await pressButton('Zoom out');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('scales the page by a pinch', async () => {
    await openPreview();
    const initialZoom = await getSettledZoom();

    await performGesture('pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    expect((await getSettledZoom()).scale).toBeCloseTo(2 * initialZoom.scale);
  });

  it('moves the page by a pan', async () => {
    await openPreview();

    await performGesture('pan', [{ translationX: 0 }, { translationX: 0 }, { translationX: 40 }]);

    expect((await getSettledZoom()).translateX).toBe(40);
  });

  it('zooms in on a double tap and back out on the next', async () => {
    await openPreview();
    const initialZoom = await getSettledZoom();

    await performGesture('doubleTap', [{ x: 100, y: 100 }]);
    const enlargedZoom = await getSettledZoom();
    await performGesture('doubleTap', [{ x: 300, y: 100 }]);

    expect(enlargedZoom.scale).toBeGreaterThan(initialZoom.scale);
    expect(await getSettledZoom()).toEqual(initialZoom);
  });
});
