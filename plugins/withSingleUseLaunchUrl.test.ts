import { addLaunchUrlReset } from './withSingleUseLaunchUrl';

const SOURCE = 'override fun onCreate(savedInstanceState: Bundle?) { super.onCreate(null) }';

describe('addLaunchUrlReset', () => {
  it('clears the URL before React Native starts', () => {
    expect(addLaunchUrlReset(SOURCE)).toMatch(/intent\.data = null\s+\}\s+super\.onCreate/);
  });

  it('changes nothing on a second prebuild', () => {
    const patchedSource = addLaunchUrlReset(SOURCE);

    expect(addLaunchUrlReset(patchedSource)).toBe(patchedSource);
  });

  it('throws when the template has no call to insert before', () => {
    expect(() => addLaunchUrlReset('class MainActivity')).toThrow('super.onCreate(null)');
  });
});
