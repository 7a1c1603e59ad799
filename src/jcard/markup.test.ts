import { buildTape } from '@/tests/support/builders';
import { buildJCardLayout } from '@/tests/support/jCard';

import { listFontFamilies, renderJCardHtml } from './markup';

async function renderTape(overrides) {
  return renderJCardHtml(await buildJCardLayout(buildTape({ sideACount: 1, ...overrides })), []);
}

describe('renderJCardHtml', () => {
  it.each(['title', 'toLine', 'fromLine', 'linerNotes'])('escapes markup in %s', async (field) => {
    const html = await renderTape({ [field]: '</svg>$&' });

    expect(html).toContain('>&#60;/svg&#62;$&#38;<');
    expect(html.match(/<\/svg>/g)).toHaveLength(1);
  });

  it('escapes attribute values', async () => {
    expect(await renderTape({ stripeColor: '"><script>' })).not.toContain('<script>');
  });

  it.each([
    ['control characters', 'a\u0000\u001B\u007Fb', 'ab'],
    ['direction overrides', 'a\u202Eb', 'ab'],
    ['line breaks and tabs', 'a\r\n\tb', 'a b'],
    ['lone surrogates', 'a\uD83Db', 'a\uFFFDb'],
    ['stacked marks', `a${'\u0301'.repeat(30)}`, `a${'\u0301'.repeat(5)}`],
  ])('sanitizes %s', async (_, title, expectedText) => {
    expect(await renderTape({ title })).toContain(`>${expectedText}<`);
  });

  it('refers to no remote resource', async () => {
    const html = await renderTape({ tracks: [{ artworkUrl: 'https://example.com/cover.jpg' }] });

    expect(html).not.toMatch(/https?:/);
  });
});

describe('listFontFamilies', () => {
  it('returns only the label font and the body fonts', async () => {
    const layout = await buildJCardLayout(buildTape({ sideACount: 1, fontId: 'script' }));

    expect(listFontFamilies(layout).sort()).toEqual([
      'Pacifico_400Regular',
      'RobotoCondensed_400Regular',
      'RobotoCondensed_700Bold',
    ]);
  });
});
