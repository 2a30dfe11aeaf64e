import { getFraction } from '../deterministic.ts';
import {
  drawBackground,
  drawBox,
  drawCircle,
  drawHalftone,
  drawHalo,
  drawNote,
  drawRing,
  drawSparkle,
  drawStripes,
  drawSunburst,
  fillPath,
  mirrorShapes,
  repeatShape,
  strokePath,
  transformShapes,
  type Motif,
} from './shapes.ts';

const drawVinyl: Motif = ({ ink, shade, base, accent, paper }) =>
  [
    drawBackground(base),
    repeatShape(5, (index) => drawRing(0, 0, 215 + index * 48, shade, 14 - index * 2)),
    drawCircle(0, 0, 172, ink),
    repeatShape(8, (index) => drawRing(0, 0, 76 + index * 12, base, 1.6)),
    fillPath('M0 0L-140 -100A172 172 0 0 1 -84 -150zM0 0L140 100A172 172 0 0 1 84 150z', paper, 0.13),
    drawCircle(0, 0, 60, accent),
    drawCircle(0, 0, 9, ink),
    strokePath('M190 -128L168 22L112 72', paper, 8),
    strokePath('M120 65L98 85', paper, 20),
    drawCircle(190, -128, 22, paper) + drawCircle(190, -128, 9, accent),
  ].join('');

const drawGuitar: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  const body = 'M0 -50C44 -50 62 -28 56 6C50 34 84 46 84 92C84 138 42 152 0 152H-1V-50';
  return (
    drawStripes(palette) +
    transformShapes(
      'rotate(35) translate(0 22) scale(.95)',
      transformShapes('translate(14 6)', mirrorShapes(fillPath(body, ink))),
      mirrorShapes(fillPath(body, highlight)),
      drawCircle(0, 26, 35, accent) + drawCircle(0, 26, 26, ink),
      drawBox(-13, -165, 26, 175, ink) + drawBox(-19, -212, 38, 56, accent, 9),
      mirrorShapes(repeatShape(3, (index) => drawCircle(26, index * 16 - 200, 5, paper))),
      drawBox(-32, 90, 64, 15, ink, 6),
      repeatShape(4, (index) => strokePath(`M${index * 5.4 - 8} -180V97`, paper, 1.3)),
    )
  );
};

const drawBaglama: Motif = (palette) => {
  const { ink, shade, accent, highlight, paper } = palette;
  const diamonds = repeatShape(5, (index) => {
    const size = 520 - index * 85;
    return fillPath(`M0 ${-size}L${size} 0L0 ${size}L${-size} 0z`, index % 2 ? shade : palette.base);
  });
  return (
    drawBackground(shade) +
    diamonds +
    fillPath('M0 -150L150 0L0 150L-150 0z', accent) +
    transformShapes(
      'rotate(-45)',
      mirrorShapes(fillPath('M-1 -30H8C22 10 72 56 72 104C72 146 36 164 -1 164z', ink)),
      mirrorShapes(fillPath('M-1 -16H4C16 20 62 60 62 104C62 138 32 154 -1 154z', highlight)),
      drawBox(-9, -200, 18, 230, ink, 7) + drawBox(-24, 112, 48, 9, ink, 4),
      strokePath('M-22 -188H22M-22 -172H22M-22 -156H0', paper, 6),
      strokePath('M-4 -150V146M0 -150V146M4 -150V146', paper, 1),
    )
  );
};

const drawPiano: Motif = (palette) => {
  const { ink, accent, paper } = palette;
  const whiteKeys = repeatShape(24, (index) =>
    drawBox(index * 40 - 478, 20, 36, 150, [10, 12, 14].includes(index) ? accent : paper, 6),
  );
  const blackKeys = repeatShape(24, (index) =>
    [2, 6].includes(index % 7) ? '' : drawBox(index * 40 - 452, 14, 24, 92, ink, 4),
  );
  return [
    drawHalo(palette, 0, -20),
    drawNote(-34, -52, -14, ink) + drawNote(42, -78, 10, ink),
    transformShapes('rotate(-9)', drawBox(-500, 4, 1000, 500, ink), whiteKeys, blackKeys),
  ].join('');
};

const drawCassette: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  return (
    drawHalftone(palette) +
    transformShapes(
      'rotate(-10)',
      drawBox(-156, -100, 312, 200, ink, 18) + drawBox(-136, -80, 272, 124, paper, 10),
      drawBox(-136, -26, 272, 26, highlight) + drawBox(-136, 0, 272, 26, accent),
      strokePath('M-108 -56q10 -14 18 0t18 0t18 0t18 0M-14 -56H108', ink, 4),
      drawBox(-88, -30, 176, 58, ink, 29),
      mirrorShapes(drawCircle(58, -1, 21, paper), drawSparkle(58, -1, 17, ink), drawCircle(52, 82, 7, paper)),
      strokePath('M-98 98L-84 62H84L98 98', accent, 4),
    )
  );
};

const drawEqualiser: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  drawBackground(ink) +
  drawCircle(0, 0, 290, shade, 0.45) +
  drawCircle(0, 0, 190, shade) +
  repeatShape(25, (index) => {
    const distance = Math.abs(index - 12);
    const height = 30 + (290 - distance * 19) * (0.35 + 0.65 * getFraction('bar', index, 'height'));
    const fill = [paper, highlight, highlight, accent, accent, accent][distance] ?? base;
    return drawBox((index - 12) * 30 - 10, -height / 2, 20, height, fill, 10);
  });

const drawTrumpet: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  return [
    drawHalftone(palette),
    drawCircle(0, 0, 150, ink),
    transformShapes(
      'rotate(-22)',
      strokePath('M-160 -6H70M-70 -6a29 29 0 0 0 0 58H26a29 29 0 0 0 0 -58', highlight, 13),
      fillPath('M30 -13Q118 -14 146 -70V58Q118 2 30 1z', highlight),
      drawBox(139, -74, 16, 136, accent, 8) + drawBox(-172, -19, 14, 26, paper, 6),
      repeatShape(3, (index) => strokePath(`M${index * 28 - 52} -44V-20m-8 -24h16`, paper, 6)),
      repeatShape(3, (index) => drawBox(index * 28 - 60, -26, 16, 94, accent, 5)),
    ),
    drawNote(-52, -84, -12, paper) + drawNote(228, -116, 14, paper) + drawNote(-236, 110, -10, paper),
  ].join('');
};

const drawMirrorBall: Motif = (palette) => {
  const { ink, accent, highlight, paper, base } = palette;
  const tileColours = [paper, highlight, paper, accent, base];
  const tiles = repeatShape(81, (index) => {
    const getEdge = (step: number): number => -122 * Math.cos((step * Math.PI) / 9);
    const [column, row] = [index % 9, Math.floor(index / 9)];
    const getCorner = (x: number, y: number): string =>
      `${getEdge(x) * Math.sin((y * Math.PI) / 9)} ${getEdge(y)}`;
    const corners = [
      getCorner(column, row),
      getCorner(column + 1, row),
      getCorner(column + 1, row + 1),
      getCorner(column, row + 1),
    ];
    const outline = `M${corners.join('L')}z`;
    return (
      fillPath(outline, tileColours[Math.floor(getFraction('tile', index) * 5)]!) +
      strokePath(outline, ink, 3)
    );
  });
  return [
    drawSunburst(palette),
    strokePath('M0 -400V-120', ink, 6) + drawCircle(0, 0, 127, ink) + tiles,
    drawSparkle(-128, -104, 36, paper) + drawSparkle(138, 92, 28, paper) + drawSparkle(236, -90, 20, paper),
  ].join('');
};

const drawHeadphones: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(base),
    repeatShape(6, (index) => drawRing(0, 0, 190 + index * 52, shade, 26)),
    drawCircle(0, 0, 152, highlight),
    strokePath('M-96 30V-14a96 96 0 0 1 192 0V30', ink, 20),
    mirrorShapes(drawBox(84, 8, 42, 76, accent, 20), drawBox(64, -4, 34, 100, ink, 16)),
    strokePath('M-40 34v20M-20 16v56M0 -4v96M20 22v44M40 36v16', ink, 10),
    drawSparkle(140, -122, 24, paper),
  ].join('');

export const MUSIC_MOTIFS = {
  vinyl: drawVinyl,
  guitar: drawGuitar,
  baglama: drawBaglama,
  piano: drawPiano,
  cassette: drawCassette,
  equaliser: drawEqualiser,
  trumpet: drawTrumpet,
  mirrorball: drawMirrorBall,
  headphones: drawHeadphones,
};
