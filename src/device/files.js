import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openShareSheet } from './shareSheet';

// Paths are joined here: on React Native's URL, the library drops all but the first part.
const folderUri = () => `${Paths.cache.uri}transfer/`;

const discardShared = () => {
  const folder = new Directory(folderUri());
  if (folder.exists) {
    folder.delete();
  }
};

export const files = {
  /** The copy stays in the cache until the next, since its receiver may read it late. */
  share: async ({ name, text }) => {
    discardShared();
    new Directory(folderUri()).create();
    const file = new File(`${folderUri()}${name}`);
    file.write(text);
    await openShareSheet(file.uri, 'application/json');
  },

  discardShared,

  /** What `read` makes of the chosen { size, text() }, or null after a cancel. */
  pick: async read => {
    // Any type, because a file that was mailed or renamed can lose its own.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    try {
      return file && (await read(file));
    } finally {
      // iOS hands over a copy, and Android the user's own file.
      if (Platform.OS === 'ios' && file?.exists) {
        file.delete();
      }
    }
  },
};
