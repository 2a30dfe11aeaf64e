import { File } from 'expo-file-system';
import type { TemporaryFiles } from './photoPicker';

export const temporaryFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).arrayBuffer(),
  deleteFile: (uri) => new File(uri).delete(),
};
