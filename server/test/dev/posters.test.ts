import sharp from 'sharp';
import { expect, test } from 'vitest';
import { EXAMPLE_PRODUCTIONS } from '../../dev/catalogue/exampleProductions.ts';
import { FESTIVALS, TOURING_PRODUCTIONS } from '../../dev/catalogue/productions.ts';
import { findPoster, getPosterFileName, MOTIF_NAMES } from '../../dev/posters/posters.ts';

test('every motif renders a distinct image', async () => {
  const posters = await Promise.all(
    MOTIF_NAMES.map(async (motif) => findPoster(getPosterFileName({ motif, palette: 'dusk' }, 'square'))),
  );
  expect(new Set(posters.map((poster) => poster!.toString('base64'))).size).toBe(MOTIF_NAMES.length);
});

test.each([
  ['landscape', 1424, 800],
  ['portrait', 920, 1280],
  ['square', 920, 920],
] as const)('a %s poster is a JPEG of %i by %i pixels', async (format, width, height) => {
  const poster = await findPoster(getPosterFileName({ motif: 'ferry', palette: 'dusk' }, format));
  expect(await sharp(poster).metadata()).toMatchObject({ format: 'jpeg', width, height });
});

test('an unknown file name has no poster', () => {
  expect(findPoster('ferry-unknown-square.jpg')).toBeUndefined();
});

test('no two productions share a poster', () => {
  const productions = [...Object.values(EXAMPLE_PRODUCTIONS), ...TOURING_PRODUCTIONS, ...FESTIVALS];
  expect(new Set(productions.map(({ poster }) => getPosterFileName(poster, 'square'))).size).toBe(
    productions.length,
  );
});
