import { getFraction } from '../deterministic.ts';
import {
  drawBackground,
  drawBox,
  drawCircle,
  drawHalo,
  drawRing,
  drawStars,
  drawWaves,
  fillPath,
  mirrorShapes,
  repeatShape,
  strokePath,
  transformShapes,
  type Motif,
} from './shapes.ts';

function drawBird(x: number, y: number, stroke: string): string {
  return strokePath(`M${x} ${y}q9 -10 18 1q9 -11 18 -1`, stroke, 3.5);
}

const drawFerry: Motif = (palette) => {
  const { ink, highlight } = palette;
  return [
    drawHalo(palette, 0, -30),
    drawBackground(ink, 46),
    mirrorShapes(fillPath('M-1 47H90L112 14H86V-12H62V-36H28V-52H11V-86H-1z', ink)),
    repeatShape(8, (index) => drawBox(index * 19 - 72, -2, 11, 11, highlight, 3)),
    repeatShape(5, (index) => drawBox(index * 19 - 43, -27, 10, 9, highlight, 3)),
    repeatShape(8, (index) =>
      drawBox(index * 13 - 112, 62 + index * 19, 224 - index * 26, 7, highlight, 3.5),
    ),
    drawBird(48, -96, ink) + drawBird(-168, -70, ink) + drawBird(176, -112, ink),
  ].join('');
};

const drawTower: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(shade) + drawCircle(0, -10, 250, base) + drawStars(paper),
    drawCircle(0, -14, 134, highlight),
    mirrorShapes(fillPath('M-1 -150L31 -72H27V-54H39V-42H34V200H-1z', ink)),
    repeatShape(4, (index) => drawBox(index * 15 - 27, -32, 9, 20, highlight, 4.5)),
    drawBox(-5, 14, 10, 18, highlight, 5),
    repeatShape(16, (index) => {
      const x = index * 50 - 400;
      const top = 56 + getFraction('roof', index) * 48;
      return [
        fillPath(`M${x} 400V${top}l25 -16l26 16V400z`, ink),
        drawBox(x + 11, top + 14, 9, 14, index % 3 ? highlight : accent, 2),
        drawBox(x + 30, top + 14 + (index % 2) * 28, 9, 14, index % 2 ? accent : highlight, 2),
      ].join('');
    }),
  ].join('');

const drawLighthouse: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(shade) + drawStars(paper),
    mirrorShapes(fillPath('M0 -84L400 -190V10z', highlight, 0.85)),
    fillPath('M-26 -58H26L44 130H-44z', paper),
    fillPath('M-29 -26H29L32 6H-32zM-35 38H35L38 70H-38z', accent),
    drawBox(-22, -106, 44, 44, ink) + drawBox(-14, -99, 28, 30, paper, 4),
    fillPath('M-32 -104L0 -140L32 -104z', accent) + drawBox(-37, -66, 74, 11, ink, 4),
    drawWaves(112, base) + fillPath('M-120 170L-66 104L-20 96L58 102L128 170z', ink),
    drawWaves(146, base, 48) + drawWaves(180, ink),
  ].join('');

const drawCat: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(shade) + drawCircle(0, -10, 230, base) + drawStars(paper),
    drawCircle(0, -10, 138, highlight),
    drawCircle(-76, -62, 17, paper, 0.5) + drawCircle(82, -40, 24, paper, 0.5),
    mirrorShapes(fillPath('M-1 -62H14L38 -88L42 -40Q44 -16 24 -4Q62 44 54 104H-1z', ink)),
    mirrorShapes(fillPath('M8 -38q10 -13 22 -4q-10 11 -22 4', highlight)),
    strokePath('M44 94C104 98 108 56 92 38S92 4 104 2', ink, 13) + strokePath('M-22 -3Q0 6 22 -3', accent, 7),
    drawBackground(ink, 102),
    repeatShape(40, (index) =>
      strokePath(`M${(index % 20) * 44 - 420} ${124 + Math.floor(index / 20) * 30}q18 20 36 0`, shade, 4),
    ),
  ].join('');

const drawBalloons: Motif = ({ ink, shade, base, accent, highlight, paper }) => {
  const drawBalloon = (placement: string, outerFill: string, innerFill: string): string =>
    transformShapes(
      placement,
      strokePath('M-18 80L-12 112M18 80L12 112', ink, 3) + drawBox(-16, 108, 32, 24, ink, 5),
      fillPath('M-20 84C-44 50 -92 20 -92 -34a92 92 0 0 1 184 0C92 20 44 50 20 84z', outerFill),
      fillPath('M-12 84C-70 -10 -76 -126 0 -126S70 -10 12 84z', innerFill),
      fillPath('M-4 84C-26 -10 -30 -126 0 -126S26 -10 4 84z', outerFill),
    );
  return [
    drawBackground(base) + drawCircle(0, 190, 290, paper, 0.2) + drawCircle(0, 190, 170, highlight),
    fillPath('M-400 170Q-260 70 -120 160T160 150T400 140V400H-400z', shade),
    fillPath('M-400 190Q-200 150 0 186T400 180V400H-400z', ink),
    drawBalloon('translate(0 -8)', accent, paper),
    drawBalloon('translate(-156 -70) scale(.36)', highlight, accent),
    drawBalloon('translate(158 20) scale(.42)', paper, ink),
    drawBalloon('translate(276 -104) scale(.28)', accent, highlight),
    drawBalloon('translate(-280 24) scale(.26)', paper, accent),
  ].join('');
};

const drawFerrisWheel: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(shade) +
      drawCircle(0, -16, 260, base, 0.55) +
      drawCircle(0, -16, 180, base) +
      drawStars(paper),
    drawRing(0, -16, 116, paper, 5) + drawRing(0, -16, 70, paper, 2.5),
    repeatShape(12, (index) => {
      const x = 116 * Math.cos((index * Math.PI) / 6);
      const y = 116 * Math.sin((index * Math.PI) / 6) - 16;
      return (
        strokePath(`M0 -16L${x} ${y}`, paper, 2.5) +
        drawBox(x - 15, y - 8, 30, 28, index % 2 ? accent : highlight, 10)
      );
    }),
    strokePath('M-62 160L0 -16L62 160', ink, 11) + drawCircle(0, -16, 16, highlight),
    mirrorShapes(
      fillPath('M170 160V124L232 66L294 124V160z', accent),
      fillPath('M210 160V124L232 66L254 124V160z', paper),
    ),
    drawBackground(ink, 152),
  ].join('');

const drawCamp: Motif = (palette) => {
  const { ink, shade, accent, paper } = palette;
  return [
    drawHalo(palette, 0, -24),
    fillPath('M-400 60L-270 -50L-190 20L-110 -40L0 70L120 -56L210 30L290 -24L400 70V400H-400z', shade),
    drawBackground(ink, 112),
    mirrorShapes(
      repeatShape(4, (index) =>
        transformShapes(
          `translate(${148 + index * 62} 114) scale(${index % 2 ? 0.75 : 1})`,
          fillPath('M0 -120L22 -72H12L32 -36H20L40 0H-40L-20 -36H-32L-12 -72H-22z', ink),
        ),
      ),
    ),
    fillPath('M0 -6L94 124H-94z', paper) + fillPath('M0 36L38 124H-38z', accent),
    strokePath('M0 -4V-44', ink, 4) + fillPath('M0 -46L32 -35L0 -24z', ink),
  ].join('');
};

const drawCrowd: Motif = ({ ink, shade, base, accent, highlight, paper }) =>
  [
    drawBackground(shade) + drawCircle(0, 70, 270, base) + drawCircle(0, 70, 150, accent),
    repeatShape(7, (index) =>
      transformShapes(
        `translate(0 110) rotate(${index * 24 - 72})`,
        fillPath('M0 0L-34 -560H34z', highlight, 0.6),
      ),
    ),
    repeatShape(60, (index) =>
      transformShapes(
        `translate(${getFraction('left', index) * 740 - 370} ${getFraction('top', index) * 340 - 300}) rotate(${index * 47})`,
        drawBox(0, 0, 11, 5, index % 2 ? paper : accent),
      ),
    ),
    repeatShape(11, (index) =>
      transformShapes(
        `translate(${index * 76 - 380} ${index === 5 ? 24 : 66 + getFraction('head', index) * 26})`,
        drawCircle(0, 0, 21, ink) + drawBox(-33, 24, 66, 200, ink, 24),
        index % 2 ? mirrorShapes(strokePath('M24 38L42 0L46 -50', ink, 14)) : '',
      ),
    ),
    drawBackground(ink, 140),
  ].join('');

export const SCENE_MOTIFS = {
  ferry: drawFerry,
  tower: drawTower,
  lighthouse: drawLighthouse,
  cat: drawCat,
  balloons: drawBalloons,
  wheel: drawFerrisWheel,
  camp: drawCamp,
  crowd: drawCrowd,
};
