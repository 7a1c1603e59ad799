import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { OutgoingFile, ShareService } from '@/src/services/services';

/** Holds one subdirectory per share, named with its time in milliseconds since the epoch. */
const OUTGOING_DIRECTORY_NAME = 'outgoing';

// On Android the receiving app can read the file long after the share sheet has closed.
const RETENTION_MS = 24 * 60 * 60 * 1000;

function deleteExpiredCopies(outgoingDirectory: Directory): void {
  for (const entry of outgoingDirectory.list()) {
    if (Date.now() - Number(entry.name) > RETENTION_MS) {
      entry.delete();
    }
  }
}

async function createOutgoingCopy({ name, content }: OutgoingFile): Promise<File> {
  const outgoingDirectory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  const directory = new Directory(outgoingDirectory, `${Date.now()}/`);
  directory.create({ intermediates: true, idempotent: true });
  deleteExpiredCopies(outgoingDirectory);

  // `new File(directory, name)` leaves `[` and `]` unescaped, which java.net.URI rejects.
  const file = new File(directory.uri + encodeURIComponent(name));
  if ('text' in content) {
    file.write(content.text);
  } else {
    await new File(content.uri).move(file);
  }
  return file;
}

export const shareService: ShareService = {
  async shareFile(file) {
    const { uri } = await createOutgoingCopy(file);
    await shareAsync(uri, { UTI: file.type.uti, mimeType: file.type.mimeType });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async captureView(view) {
    // iOS returns a path, and Android a URI.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
