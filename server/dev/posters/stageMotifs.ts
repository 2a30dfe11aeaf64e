import {
  drawBackground,
  drawBox,
  drawCircle,
  drawHalftone,
  drawHalo,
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

const drawCurtain: Motif = ({ ink, shade, base, accent, highlight, paper }) => {
  const folds = repeatShape(8, (index) => {
    const x = 26 + index * 44;
    const fill = [accent, base, shade, base][index % 4]!;
    return fillPath(`M${x} -400V-220Q${x + 22} 0 ${x + 112} 130V400H520V-400z`, fill);
  });
  return [
    drawBackground(ink),
    fillPath('M0 -260L112 112H-112z', highlight),
    `<ellipse cy="112" rx="112" ry="26" fill="${paper}"/>`,
    strokePath('M-26 116V-12M-26 56H32V116M-26 88H32', ink, 10),
    mirrorShapes(folds),
  ].join('');
};

const drawMasks: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  const face = 'M-72 -84Q0 -58 72 -84V0C72 62 32 104 0 104S-72 62 -72 0z';
  return [
    drawHalftone(palette),
    transformShapes(
      'translate(66 26) rotate(16)',
      strokePath(face, ink, 12) + fillPath(face, accent),
      mirrorShapes(fillPath('M14 -24Q36 -26 52 -6Q24 2 14 -24', ink)),
      fillPath('M-32 62Q0 6 32 62Q0 48 -32 62', ink),
    ),
    transformShapes(
      'translate(-58 -22) rotate(-14)',
      strokePath(face, ink, 12) + fillPath(face, paper),
      mirrorShapes(fillPath('M13 -12Q32 -46 52 -12Q32 -22 13 -12', ink), drawCircle(48, 14, 11, highlight)),
      fillPath('M-38 32Q0 46 38 32Q30 76 0 76T-38 32', ink),
    ),
  ].join('');
};

const drawDoor: Motif = ({ ink, shade, base, accent, highlight }) =>
  [
    drawBackground(shade),
    repeatShape(4, (index) => {
      const radius = 300 - index * 62;
      return drawBox(-radius, -70 - radius, radius * 2, 800, [base, shade, base, accent][index]!, radius);
    }),
    drawBox(-68, -138, 136, 400, highlight, 68),
    drawBackground(ink, 84),
    fillPath('M-68 84H68L270 400H-130z', highlight, 0.85),
    drawCircle(0, -44, 15, ink) + strokePath('M-22 -54H22', ink, 5) + drawBox(-12, -70, 24, 16, ink, 4),
    fillPath('M-17 -26H17L29 44H13L11 85H3L0 44L-3 85H-11L-13 44H-29z', ink),
    fillPath('M-11 84H11L78 230Q44 270 4 230z', ink, 0.75),
  ].join('');

const drawCrown: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  const crown = 'M-92 56L-116 -52L-54 -4L0 -88L54 -4L116 -52L92 56z';
  return [
    drawSunburst(palette),
    drawCircle(0, 0, 160, ink),
    transformShapes(
      'rotate(-9)',
      fillPath(crown, highlight) + drawBox(-98, 62, 196, 24, accent, 8),
      mirrorShapes(drawCircle(116, -58, 11, paper), drawCircle(54, 30, 9, accent)),
      drawCircle(0, -94, 13, paper) + fillPath('M0 -8L18 18L0 44L-18 18z', accent),
    ),
  ].join('');
};

const drawUmbrella: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(base),
    repeatShape(180, (index) => {
      const row = Math.floor(index / 18);
      return strokePath(`M${(index % 18) * 46 - 400 + (row % 2) * 23} ${row * 66 - 330}l-9 32`, shade, 6);
    }),
    drawCircle(0, 0, 158, highlight),
    transformShapes(
      'rotate(14)',
      strokePath('M0 -128V100a21 21 0 0 1 -42 0', ink, 9),
      fillPath(
        'M-132 4A132 116 0 0 1 132 4q-22 -24 -44 0q-22 -24 -44 0q-44 -28 -88 0q-22 -24 -44 0q-22 -24 -44 0',
        ink,
      ),
      fillPath('M0 -112Q84 -84 88 4q-22 -24 -44 0H44q-44 -28 -88 0q-22 -24 -44 0Q-84 -84 0 -112', accent),
      fillPath('M0 -112Q42 -70 44 4q-44 -28 -88 0Q-42 -70 0 -112', paper),
    ),
  ].join('');

const drawHourglass: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  const glass = 'M-62 -112C-62 -40 -9 -26 -9 0S-62 40 -62 112H62C62 40 9 26 9 0S62 -40 62 -112z';
  return [
    drawStripes(palette),
    transformShapes(
      'rotate(-12)',
      fillPath(glass, paper),
      fillPath('M-48 -66H48Q34 -38 0 -10Q-34 -38 -48 -66M-58 112Q-30 70 0 56Q30 70 58 112', accent),
      strokePath('M0 -12V58', accent, 4) + strokePath(glass, ink, 8),
      drawBox(-88, -134, 176, 24, ink, 10) + drawBox(-88, 110, 176, 24, ink, 10),
    ),
    drawSparkle(132, -48, 30, highlight) + drawSparkle(-134, 52, 22, highlight),
  ].join('');
};

const drawMicrophone: Motif = (palette) =>
  [
    drawSunburst(palette),
    drawCircle(0, 0, 158, palette.highlight),
    drawBox(-44, -126, 88, 164, palette.ink, 44),
    strokePath('M-44 -78H-8M-44 -52H-8M-44 -26H-8', palette.highlight, 9),
    strokePath('M-76 -12a76 80 0 0 0 152 0M0 70V120M-46 122H46', palette.ink, 14),
  ].join('');

const drawBubbles: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  const bubble =
    'M-70 -66H70q34 0 34 34V32q0 34 -34 34H-20L-72 104L-62 66H-70q-34 0 -34 -34V-32q0 -34 34 -34';
  return [
    drawHalftone(palette),
    transformShapes(
      'translate(72 62) rotate(10) scale(-.82 .82)',
      strokePath(bubble, ink, 16) + fillPath(bubble, highlight),
      strokePath('M-60 16h1M-18 16h1M24 16h1', ink, 22),
    ),
    transformShapes(
      'translate(-44 -48) rotate(-9)',
      strokePath(bubble, ink, 14) + fillPath(bubble, paper),
      strokePath('M-66 -34l22 12l-22 12M66 -34l-22 12l22 12', ink, 9),
      fillPath('M-38 2H38a38 46 0 0 1 -76 0', ink) + fillPath('M-22 39q22 -24 44 0q-22 18 -44 0', accent),
    ),
  ].join('');
};

const drawStool: Motif = ({ ink, shade, base, accent, highlight }) =>
  [
    drawBackground(shade),
    repeatShape(260, (index) => {
      const row = Math.floor(index / 13);
      return drawBox((index % 13) * 68 - 440 + (row % 2) * 34, row * 32 - 330, 62, 26, base, 3);
    }),
    drawCircle(0, -6, 156, highlight, 0.92),
    drawBackground(ink, 128),
    drawBox(8, 18, 84, 17, accent, 8) + strokePath('M26 38L12 130M74 38L88 130M20 92H80', ink, 8),
    strokePath('M-48 128V-52L-30 -74M-76 126H-20', ink, 7),
    strokePath('M-46 -56L-22 -84', ink, 13) + drawCircle(-12, -96, 17, ink),
  ].join('');

const drawTeaGlass: Motif = (palette) => {
  const { ink, accent, paper } = palette;
  const glass =
    'M-52 -64C-50 -20 -32 -10 -32 14S-52 50 -50 76Q-48 104 -26 106H26Q48 104 50 76C52 50 32 38 32 14S50 -20 52 -64z';
  return [
    drawHalo(palette, 0, 0),
    drawBackground(ink, 122),
    strokePath('M8 40L66 -96', ink, 6) + fillPath(glass, paper),
    fillPath(
      'M-47 -36C-41 -14 -32 -6 -32 14S-52 50 -50 76Q-48 104 -26 106H26Q48 104 50 76C52 50 32 38 32 14C32 -6 41 -14 47 -36z',
      '#c2381a',
    ),
    strokePath(glass, ink, 6) + strokePath('M-26 54q-10 16 -4 30', paper, 6),
    fillPath('M-104 104H104Q92 130 56 130H-56Q-92 130 -104 104', paper) +
      strokePath('M-60 116H60', accent, 5),
    strokePath('M-18 -84q-14 -14 0 -28t0 -28M12 -84q-14 -14 0 -28t0 -28', paper, 6),
  ].join('');
};

const drawDisguise: Motif = (palette) => {
  const { ink, accent, highlight, paper } = palette;
  return [
    drawStripes(palette),
    drawCircle(0, 0, 158, highlight),
    transformShapes(
      'rotate(-8)',
      mirrorShapes(
        drawCircle(56, -26, 48, ink) + drawCircle(56, -26, 37, paper),
        strokePath('M24 -92Q58 -116 94 -88', ink, 16),
        fillPath('M0 44C40 20 62 74 108 46C100 104 28 104 0 72z', ink),
      ),
      drawCircle(-44, -22, 13, ink) + drawCircle(68, -22, 13, ink),
      fillPath('M-9 -36H9L27 26Q28 50 0 50T-27 26z', accent),
    ),
  ].join('');
};

export const STAGE_MOTIFS = {
  curtain: drawCurtain,
  masks: drawMasks,
  door: drawDoor,
  crown: drawCrown,
  umbrella: drawUmbrella,
  hourglass: drawHourglass,
  microphone: drawMicrophone,
  bubbles: drawBubbles,
  stool: drawStool,
  tea: drawTeaGlass,
  disguise: drawDisguise,
};
