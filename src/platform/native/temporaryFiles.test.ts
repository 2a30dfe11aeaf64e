import { File, Paths } from 'expo-file-system';
import { temporaryFiles } from './temporaryFiles';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

function createFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(JPEG_SIGNATURE));
  return file;
}

it("reads a file's bytes", async () => {
  const buffer = await temporaryFiles.readFile(createFile('read.jpg').uri);
  expect([...new Uint8Array(buffer)]).toEqual(JPEG_SIGNATURE);
});

it('deletes a file', () => {
  const file = createFile('deleted.jpg');
  expect(file.exists).toBe(true);
  temporaryFiles.deleteFile(file.uri);
  expect(file.exists).toBe(false);
});
