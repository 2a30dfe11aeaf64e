import { getFraction } from '../deterministic.ts';
import type { Palette } from './palettes.ts';

/**
 * Returns SVG elements around the origin. The subject stays within 150 units of it, which every crop
 * keeps, and the background extends to 400 units.
 */
export type Motif = (palette: Palette) => string;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRing(x: number, y: number, radius: number, stroke: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** The shapes and their reflection across the vertical axis. */
export function mirrorShapes(...shapes: string[]): string {
  return shapes.join('') + transformShapes('scale(-1 1)', ...shapes);
}

/** Fills everything below `top`; by default the whole canvas. */
export function drawBackground(fill: string, top = -400): string {
  return drawBox(-400, top, 800, 800, fill);
}

export function drawSunburst({ base, shade }: Palette): string {
  const ray = fillPath('M0 0L-66 -600H66z', shade);
  return (
    drawBackground(base) + repeatShape(14, (index) => transformShapes(`rotate(${(index * 360) / 14})`, ray))
  );
}

export function drawHalo({ shade, base, accent, highlight }: Palette, x: number, y: number): string {
  return [
    drawBackground(shade),
    drawCircle(x, y, 255, base),
    drawCircle(x, y, 180, accent),
    drawCircle(x, y, 118, highlight),
  ].join('');
}

export function drawStripes({ base, shade }: Palette): string {
  const stripes = repeatShape(14, (index) => drawBox(index * 88 - 600, -600, 44, 1200, shade));
  return drawBackground(base) + transformShapes('rotate(35)', stripes);
}

export function drawHalftone({ base, shade }: Palette): string {
  const dots = repeatShape(625, (index) => {
    const row = Math.floor(index / 25);
    const x = (index % 25) * 32 - 384 + (row % 2) * 16;
    const y = row * 28 - 336;
    return drawCircle(x, y, Math.min(13, Math.hypot(x, y) / 28), shade);
  });
  return drawBackground(base) + dots;
}

export function drawStars(fill: string): string {
  return repeatShape(70, (index) =>
    drawCircle(
      getFraction('x', index) * 760 - 380,
      getFraction('y', index) * 400 - 320,
      1 + getFraction('radius', index) * 1.8,
      fill,
      0.8,
    ),
  );
}

export function drawSparkle(x: number, y: number, size: number, fill: string): string {
  return transformShapes(
    `translate(${x} ${y}) scale(${size})`,
    fillPath('M0 -1Q.15 -.15 1 0Q.15 .15 0 1Q-.15 .15 -1 0Q-.15 -.15 0 -1', fill),
  );
}

export function drawWaves(top: number, fill: string, phase = 0): string {
  return fillPath(`M${phase - 480} ${top}q24 -20 48 0${'t48 0'.repeat(19)}V400H-480z`, fill);
}

export function drawNote(x: number, y: number, rotation: number, fill: string): string {
  return transformShapes(
    `translate(${x} ${y}) rotate(${rotation})`,
    drawCircle(-19, 18, 10, fill) + drawCircle(13, 12, 10, fill),
    strokePath('M-12 18V-20L20 -26V12M-12 -14L20 -20', fill, 6),
  );
}
