import { act, screen } from '@testing-library/react-native';
import ColorPicker from 'react-native-wheel-color-picker';

import { renderOpenTape } from '@/tests/support/renderApp';
import { getStoredTapes } from '@/tests/support/testDevice';
import { pressButton, selectOption, waitForAutosave } from '@/tests/support/userActions';

async function openDesignScreen(tapeOptions) {
  const device = await renderOpenTape(tapeOptions);
  await pressButton('Design');
  return device;
}

it('locks the 5 Premium finishes and 4 occasion designs for a free user', async () => {
  await openDesignScreen();

  expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(9);
});

it('shows a chosen shell in the preview', async () => {
  await openDesignScreen();

  await selectOption('Neon Green');

  expect(screen.getByRole('image', { name: /Neon Green/ })).toBeOnTheScreen();
});

it.each([
  { option: 'Ice Blue', expectedFields: { designId: 'ice-blue' } },
  { option: 'Typewriter', expectedFields: { fontId: 'typewriter' } },
  { option: 'Teal', expectedFields: { stripeColor: '#0E9F9A' } },
])('saves $option', async ({ option, expectedFields }) => {
  const device = await openDesignScreen();

  await selectOption(option);
  await waitForAutosave();

  expect(getStoredTapes(device)[0]).toMatchObject(expectedFields);
});

it('shows the defaults for an unknown design and font', async () => {
  await openDesignScreen({ designId: 'constructor', fontId: 'constructor' });

  expect(screen.getByRole('radio', { name: 'Classic Black' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Marker' })).toBeChecked();
});

describe('colour wheel', () => {
  it.each([
    ['a drag', 'onColorChange'],
    ['a tap', 'onColorChangeComplete'],
  ])('saves the colour of %s', async (_name, callbackName) => {
    const device = await openDesignScreen();
    await selectOption('Custom');
    const pickerProps = screen.UNSAFE_getByType(ColorPicker).props;

    await act(async () => {
      pickerProps.onInteractionStart();
      pickerProps[callbackName]('#12ab9f');
    });
    await waitForAutosave();

    expect(getStoredTapes(device)[0].stripeColor).toBe('#12AB9F');
  });

  it('ignores the colour that the picker reports before any touch', async () => {
    const device = await openDesignScreen();
    await selectOption('Custom');

    await act(async () => screen.UNSAFE_getByType(ColorPicker).props.onColorChange('#ffffff'));
    await waitForAutosave();

    expect(getStoredTapes(device)[0].stripeColor).toBe('#FF5A36');
  });
});
