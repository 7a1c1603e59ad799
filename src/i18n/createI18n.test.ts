import { createI18n } from './createI18n';
import { formatDedication } from './formatDedication';

afterEach(() => jest.restoreAllMocks());

describe('createI18n', () => {
  it.each([
    [1, '1 song'],
    [2, '2 songs'],
  ])('pluralizes %i without Intl.PluralRules, which Hermes lacks', async (count, expectedText) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    const { t } = await createI18n();

    expect(t('common.songCount', { count })).toBe(expectedText);
  });

  it.each(['<b>&', '$&', '$t(common.back)', '{{fromLine}}'])(
    'interpolates %s literally',
    async (toLine) => {
      const { t } = await createI18n();

      expect(formatDedication(t, { toLine, fromLine: 'Alex' })).toBe(`For ${toLine}, from Alex`);
    }
  );
});
