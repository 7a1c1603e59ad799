import { render, screen } from '@testing-library/react-native';
import { ClipPath, LinearGradient, Path } from 'react-native-svg';

import { DESIGNS } from '@/constants/designs';

import { CassetteThumbnail } from './CassetteThumbnail';

const PROPS = {
  title: 'Night Drive',
  designId: 'chrome',
  fontId: 'marker',
  stripeColor: '#FF5A36',
  width: 160,
};

describe('CassetteThumbnail', () => {
  it.each(DESIGNS)('draws $name with at most 60 shapes', ({ id }) => {
    render(<CassetteThumbnail {...PROPS} designId={id} />);

    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(60);
  });

  it('shows the title but hides it from screen readers', () => {
    render(<CassetteThumbnail {...PROPS} />);

    expect(screen.getByText('Night Drive', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Night Drive')).toBeNull();
  });

  it('gives each instance its own gradient and clip IDs', () => {
    render(
      <>
        <CassetteThumbnail {...PROPS} />
        <CassetteThumbnail {...PROPS} />
      </>
    );

    const ids = [LinearGradient, ClipPath]
      .flatMap((type) => screen.UNSAFE_getAllByType(type))
      .map((element) => element.props.id);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
