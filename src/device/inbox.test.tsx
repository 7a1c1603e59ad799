import { Directory, File, Paths } from 'expo-file-system';

import { deleteInboxFile, listInboxFiles } from './inbox';

const DOCUMENTS_URI = 'file:///var/mobile/App/Documents';
const INBOX_URI = `${DOCUMENTS_URI}/Inbox`;

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true });
  return file;
}

beforeEach(() => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory(DOCUMENTS_URI));
  Paths.document.create({ intermediates: true });
});

afterEach(() => Paths.document.delete());

describe('listInboxFiles', () => {
  it('is empty without an Inbox directory, as on Android', async () => {
    expect(await listInboxFiles()).toEqual([]);
  });

  it('lists only the files directly in the Inbox', async () => {
    createFile(`${INBOX_URI}/tape.mixtape`);
    createFile(`${INBOX_URI}/nested/other.mixtape`);

    expect(await listInboxFiles()).toEqual([`${INBOX_URI}/tape.mixtape`]);
  });
});

describe('deleteInboxFile', () => {
  it.each([
    ['its listed URI', `${INBOX_URI}/Caf%C3%A9%20Mix.mixtape`],
    [
      'the /private alias',
      'file:///private/var/mobile/App/Documents/Inbox/Caf%C3%A9%20Mix.mixtape',
    ],
    ['its decomposed name', `${INBOX_URI}/Cafe%CC%81%20Mix.mixtape`],
  ])('deletes one file by %s', async (_description, uri) => {
    createFile(`${INBOX_URI}/Caf%C3%A9%20Mix.mixtape`);
    const otherFile = createFile(`${INBOX_URI}/other.mixtape`);

    await deleteInboxFile(uri);

    expect(await listInboxFiles()).toEqual([otherFile.uri]);
  });

  it.each([
    INBOX_URI,
    `${INBOX_URI}/`,
    `${INBOX_URI}/..`,
    `${INBOX_URI}/../tape`,
    `${INBOX_URI}/%2E%2E/tape`,
    `${INBOX_URI}/..%2Ftape`,
    `${INBOX_URI}/..%252Ftape`,
    `${INBOX_URI}%2Ftape`,
    `${INBOX_URI}/nested`,
    `${INBOX_URI}/nested/tape`,
    `${INBOX_URI}/nested%2Ftape`,
    `${INBOX_URI}/missing`,
    `${INBOX_URI}/%E0%A4%A`,
    `${INBOX_URI}2/tape`,
    `${DOCUMENTS_URI}/tape`,
    'content://com.example/Documents/Inbox/tape',
    '',
  ])('deletes nothing for "%s"', async (uri) => {
    const paths = ['tape', 'Inbox/tape', 'Inbox/nested/tape', 'Inbox2/tape'];
    const files = paths.map((path) => createFile(`${DOCUMENTS_URI}/${path}`));

    await deleteInboxFile(uri);

    expect(files.filter((file) => !file.exists)).toEqual([]);
  });
});
