export interface Palette {
  /** Silhouettes; the darkest colour. */
  ink: string;
  /** A darker variant of `base`. */
  shade: string;
  /** The background. */
  base: string;
  accent: string;
  /** Light sources. */
  highlight: string;
  /** The lightest colour. */
  paper: string;
}

function createPalette(colours: string): Palette {
  const [ink = '', shade = '', base = '', accent = '', highlight = '', paper = ''] = colours.split(' ');
  return { ink, shade, base, accent, highlight, paper };
}

export const PALETTES = {
  dusk: createPalette('#150936 #32126b #5d1d91 #c93482 #ff8c4b #ffe9cf'),
  cobalt: createPalette('#071a45 #0a48ab #0f6bdc #ff6f61 #ffc857 #f2f7ff'),
  crimson: createPalette('#1f0610 #720c24 #b3162f #f0475c #f5c877 #fff1dc'),
  amber: createPalette('#1b1240 #f79a14 #ffbb29 #e8452c #ffe58a #fffaeb'),
  teal: createPalette('#04262e #075a63 #0b8a86 #ff7a59 #ffd98a #eefcf5'),
  rose: createPalette('#2b0f35 #dd4f85 #f777a1 #6a35d9 #ffd166 #fff0f3'),
  forest: createPalette('#0a2219 #155235 #1f7a4d #f28c38 #f7e07a #f6fbe9'),
  midnight: createPalette('#060a24 #151f5c #24338c #18b7c9 #ffe27a #f0f6ff'),
  terracotta: createPalette('#2a1210 #b04120 #e0622f #128a8c #ffcf8a #fff4e2'),
  lilac: createPalette('#1d1145 #5a41d6 #8068f2 #ff5fa2 #d4f76a #f7f3ff'),
  sky: createPalette('#0c2445 #2a9ad6 #5cc0ec #f2493d #ffe066 #ffffff'),
  slate: createPalette('#0e1118 #28303f #414c61 #f2483d #ffb627 #f5f0e6'),
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
export const PALETTE_NAMES = Object.keys(PALETTES) as PaletteName[];
