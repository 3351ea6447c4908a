import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../shareSheet';
import { toFileUri } from './fileUri';

/** Android can settle the share before the receiving app has read the file. */
const ANDROID_FILE_RETENTION_MILLISECONDS = 5 * 60 * 1000;

export function createShareSheet(): ShareSheet {
  return {
    fileRetentionMilliseconds:
      Platform.OS === 'android' ? ANDROID_FILE_RETENTION_MILLISECONDS : 0,
    async shareFile(path, mimeType) {
      await Share.open({
        url: toFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
