import { createRange } from '@/lib/collection/createRange';

export interface Size {
  width: number;
  height: number;
}

const STAR_RADIUS = 6.5;
const STAR_COLUMN_PITCH = 40;
const STAR_ROW_PITCH = 20;
const STAR_VERTEX_COUNT = 16;
/** The ratio of the inner to the outer radius in a star made of two overlapping squares. */
const STAR_INNER_RADIUS_RATIO = 0.765;

/** The height of the curved part of the arch, as a fraction of its width. */
const ARCH_RISE_RATIO = 0.38;

function getStarVertex(vertexIndex: number): { x: number; y: number } {
  const radius = vertexIndex % 2 === 0 ? STAR_RADIUS : STAR_RADIUS * STAR_INNER_RADIUS_RATIO;
  const angle = (2 * Math.PI * vertexIndex) / STAR_VERTEX_COUNT;
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

const STAR_EDGES = createRange(1, STAR_VERTEX_COUNT - 1).map((vertexIndex) => {
  const [start, end] = [getStarVertex(vertexIndex - 1), getStarVertex(vertexIndex)];
  return `l${(end.x - start.x).toFixed(2)} ${(end.y - start.y).toFixed(2)}`;
});

/** Relative commands that start at a star's centre and draw its outline, then a dot in the centre. */
const STAR_COMMANDS = `m${STAR_RADIUS} 0${STAR_EDGES.join('')}z m${-STAR_RADIUS - 0.5} -0.5h1v1h-1z`;

/** Returns SVG path data for separate eight-point stars on a staggered grid that covers `size`. */
export function buildStarGridPath({ width, height }: Size): string {
  return createRange(0, Math.ceil(height / STAR_ROW_PITCH))
    .flatMap((rowIndex) =>
      createRange(0, Math.floor(width / STAR_COLUMN_PITCH)).map((columnIndex) => {
        const x = (columnIndex + (rowIndex % 2) / 2 + 0.25) * STAR_COLUMN_PITCH;
        return `M${x} ${(rowIndex + 0.5) * STAR_ROW_PITCH}${STAR_COMMANDS}`;
      }),
    )
    .join('');
}

export interface ArchBounds {
  centerX: number;
  top: number;
  bottom: number;
  width: number;
}

/** Returns SVG path data for a pointed arch that is open at the bottom. */
export function buildArchPath({ centerX, top, bottom, width }: ArchBounds): string {
  const rise = width * ARCH_RISE_RATIO;
  const [minX, maxX] = [centerX - width / 2, centerX + width / 2];
  const controlY = top + rise * 0.42;
  const controlOffsetX = width * 0.17;
  return [
    `M${minX} ${bottom}V${top + rise}`,
    `C${minX} ${controlY} ${centerX - controlOffsetX} ${controlY} ${centerX} ${top}`,
    `C${centerX + controlOffsetX} ${controlY} ${maxX} ${controlY} ${maxX} ${top + rise}`,
    `V${bottom}`,
  ].join('');
}
