import type { TemporaryFiles } from '../../src/platform/native/photoPicker';

/** In a browser the photo picker's files are object URLs. */
export const browserFiles: TemporaryFiles = {
  readFile: async (uri) => (await fetch(uri)).arrayBuffer(),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
