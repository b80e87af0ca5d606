import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { millisecondsInMinute } from 'date-fns/constants';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import type { FileSharing } from '../platform';

const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
const ANDROID_RETENTION_MS = 5 * millisecondsInMinute;

/** `unlink` is recursive, and rejects for a missing path. */
async function removeDirectory(directory: string): Promise<void> {
  if (await exists(directory)) {
    await unlink(directory);
  }
}

/** iOS completes a share after the receiving app has read the file. Android can complete it before. */
function scheduleRemoval(directory: string): void {
  setTimeout(
    () => void removeDirectory(directory),
    Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0,
  );
}

export const nativeFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, base64Content }) {
    // A directory per share, so that a pending removal cannot delete a later file of the same name.
    const directory = `${SHARED_DIRECTORY}/${uuid.v4()}`;
    const filePath = `${directory}/${fileName}`;
    try {
      await mkdir(directory);
      await writeFile(filePath, base64Content, 'base64');
      await Share.open({
        url: encodeURI(`file://${filePath}`),
        type: mimeType,
        failOnCancel: false,
      });
    } finally {
      scheduleRemoval(directory);
    }
  },

  removeSharedFiles: () => removeDirectory(SHARED_DIRECTORY),
};
