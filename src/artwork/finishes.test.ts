import { createLightStops } from './finishes';

describe('createLightStops', () => {
  it('passes through transparency between white and black', () => {
    const stops = createLightStops([
      [0, 0.25],
      [1, -0.75],
    ]);

    expect(stops).toEqual([
      { offset: 0, color: '#FFFFFF', opacity: 0.25 },
      { offset: 0.25, color: '#FFFFFF', opacity: 0 },
      { offset: 0.25, color: '#000000', opacity: 0 },
      { offset: 1, color: '#000000', opacity: 0.75 },
    ]);
  });
});
