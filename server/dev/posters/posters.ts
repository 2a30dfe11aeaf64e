import sharp from 'sharp';
import { z } from 'zod';
import { MUSIC_MOTIFS } from './musicMotifs.ts';
import { PALETTE_NAMES, PALETTES, type PaletteName } from './palettes.ts';
import { SCENE_MOTIFS } from './sceneMotifs.ts';
import { STAGE_MOTIFS } from './stageMotifs.ts';

const MOTIFS = { ...MUSIC_MOTIFS, ...STAGE_MOTIFS, ...SCENE_MOTIFS };
export type MotifName = keyof typeof MOTIFS;
export const MOTIF_NAMES = Object.keys(MOTIFS) as MotifName[];

/** Sizes in drawing units. */
const FORMATS = {
  landscape: { width: 712, height: 400 },
  portrait: { width: 460, height: 640 },
  square: { width: 460, height: 460 },
};
export type PosterFormat = keyof typeof FORMATS;
const PIXELS_PER_UNIT = 2;

export interface PosterDesign {
  motif: MotifName;
  palette: PaletteName;
}

const fileNamePartsSchema = z.tuple([
  z.enum(MOTIF_NAMES),
  z.enum(PALETTE_NAMES),
  z.enum(Object.keys(FORMATS) as PosterFormat[]),
  z.literal('jpg'),
]);
const renderedPosters = new Map<string, Promise<Buffer>>();

export function getPosterFileName({ motif, palette }: PosterDesign, format: PosterFormat): string {
  return `${motif}-${palette}-${format}.jpg`;
}

/** The JPEG for a name from `getPosterFileName`; undefined for any other name. */
export function findPoster(fileName: string): Promise<Buffer> | undefined {
  const parts = fileNamePartsSchema.safeParse(fileName.split(/[-.]/)).data;
  if (!parts) return undefined;
  const [motif, palette, format] = parts;
  const poster = renderedPosters.get(fileName) ?? renderPoster({ motif, palette }, format);
  renderedPosters.set(fileName, poster);
  return poster;
}

function renderPoster({ motif, palette }: PosterDesign, format: PosterFormat): Promise<Buffer> {
  const { width, height } = FORMATS[format];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${MOTIFS[motif](PALETTES[palette])}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}
