import type { Point } from '../places/geometry.ts';
import { projectLatitude } from './grid.ts';
import type { Bounds } from './schemas.ts';

/** A marker's footprint as a fraction of the cell size: pins are wider than they are tall. */
const MARKER_WIDTH = 0.95;
const MARKER_HEIGHT = 0.65;

/** The point is the centroid of the cell's events and the bounds are their extent. */
export interface Cell extends Point, Bounds {
  totalCount: number;
  inViewCount: number;
}

/**
 * Grid clustering puts two markers on top of each other when events lie on both sides of a cell edge.
 * A cell therefore joins an overlapping anchor: a cell that outranks every cell it overlaps. Merges do not
 * chain and the anchor keeps its point, so a marker's position does not depend on the viewport.
 */
export function mergeOverlappingCells(cells: Cell[], cellSize: number): Cell[] {
  const ranked = cells
    .toSorted(
      (first, second) =>
        second.totalCount - first.totalCount || first.lat - second.lat || first.lng - second.lng,
    )
    .map((cell) => ({ cell, x: cell.lng / cellSize, y: projectLatitude(cell.lat) / cellSize }));
  const anchors = new Set<Cell>();
  const mergedCells = new Map<Cell, Cell>();

  for (const [rank, { cell, x, y }] of ranked.entries()) {
    const overlapping = ranked
      .slice(0, rank)
      .filter((other) => Math.abs(other.x - x) < MARKER_WIDTH && Math.abs(other.y - y) < MARKER_HEIGHT);
    if (overlapping.length === 0) anchors.add(cell);
    const target = overlapping.find((other) => anchors.has(other.cell))?.cell ?? cell;
    const mergedCell = mergedCells.get(target);
    mergedCells.set(target, mergedCell ? combineCells(mergedCell, cell) : cell);
  }
  return [...mergedCells.values()];
}

function combineCells(anchor: Cell, cell: Cell): Cell {
  return {
    ...anchor,
    west: Math.min(anchor.west, cell.west),
    south: Math.min(anchor.south, cell.south),
    east: Math.max(anchor.east, cell.east),
    north: Math.max(anchor.north, cell.north),
    totalCount: anchor.totalCount + cell.totalCount,
    inViewCount: anchor.inViewCount + cell.inViewCount,
  };
}
