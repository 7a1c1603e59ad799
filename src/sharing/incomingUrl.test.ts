import { decodeFileParameter, resolveIncomingUrl } from './incomingUrl';

describe('resolveIncomingUrl', () => {
  it.each([
    'file:///private/var/Inbox/Caf%C3%A9%20Mix.mixtape',
    'content://com.example.provider/document/primary%3ADownload%2F100%25?x=1#y',
  ])('passes %s to Unwrap unchanged', (uri) => {
    const [, parameter] = resolveIncomingUrl(uri).match(/^\/unwrap\?file=([\w-]+)$/);

    expect(decodeFileParameter(parameter)).toBe(uri);
  });

  it("drops a link's other parameters", () => {
    expect(resolveIncomingUrl('dearside://unwrap?payload=abc&file=eA')).toBe('/unwrap?payload=abc');
  });

  it.each([
    'dearside://unwrap?file=eA',
    'dearside://tape/1/export',
    'dearside://tape/1/j-card',
    'dearside-auth://spotify?code=abc',
    'https://example.com/tape.mixtape',
    '',
  ])('ignores %j', (url) => {
    expect(resolveIncomingUrl(url)).toBeNull();
  });
});
