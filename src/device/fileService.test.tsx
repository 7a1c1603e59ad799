import { File } from 'expo-file-system';

import { fileService } from './fileService';

const MAX_BYTES = 8;
const FILE_URI = 'file:///downloads/Road%20Trip.mixtape';
const CONTENT_URI = 'content://com.example.documents/document/primary%3ADownload%2Ftape';

function createFile(uri, byteCount) {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index);
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return bytes;
}

function mockReportedSize(size) {
  jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get').mockReturnValue(size);
}

afterEach(() => jest.restoreAllMocks());

describe('pickFile', () => {
  it('returns the URI of a file of any type', async () => {
    const pickFileAsync = jest.spyOn(File, 'pickFileAsync');
    pickFileAsync.mockResolvedValue({ canceled: false, result: new File(CONTENT_URI) });

    expect(await fileService.pickFile()).toBe(CONTENT_URI);
    expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  it('returns null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await fileService.pickFile()).toBeNull();
  });
});

describe('readFile', () => {
  it.each([
    [MAX_BYTES, FILE_URI],
    [MAX_BYTES, CONTENT_URI],
    [0, FILE_URI],
  ])('reads %d bytes from %s', async (byteCount, uri) => {
    const expectedBytes = createFile(uri, byteCount);

    expect(await fileService.readFile(uri, MAX_BYTES)).toEqual(expectedBytes);
  });

  it('returns null without reading a file larger than maxBytes', async () => {
    createFile(FILE_URI, MAX_BYTES + 1);
    const readMethods = ['bytes', 'open'].map((method) => jest.spyOn(File.prototype, method));

    expect(await fileService.readFile(FILE_URI, MAX_BYTES)).toBeNull();
    expect(readMethods.flatMap((method) => method.mock.calls)).toEqual([]);
  });

  it.each([0, -1, null])('reads a file whose size is reported as %s', async (size) => {
    const expectedBytes = createFile(CONTENT_URI, MAX_BYTES);
    mockReportedSize(size);

    expect(await fileService.readFile(CONTENT_URI, MAX_BYTES)).toEqual(expectedBytes);
  });

  it('stops one byte past maxBytes when the size is unknown', async () => {
    const readBytes = jest.fn((byteCount) => new Uint8Array(byteCount));
    jest.spyOn(File.prototype, 'open').mockReturnValue({ readBytes, close: jest.fn() });
    mockReportedSize(0);

    expect(await fileService.readFile(CONTENT_URI, MAX_BYTES)).toBeNull();
    expect(readBytes.mock.calls).toEqual([[MAX_BYTES + 1]]);
  });

  it('returns null when the provider understates the size', async () => {
    createFile(CONTENT_URI, MAX_BYTES + 1);
    mockReportedSize(1);

    expect(await fileService.readFile(CONTENT_URI, MAX_BYTES)).toBeNull();
  });

  it('rejects when the file does not exist', async () => {
    await expect(fileService.readFile('file:///missing', MAX_BYTES)).rejects.toThrow('not exist');
  });
});
