import { buildArchPath, buildStarGridPath } from '@/theme/shapes';
import { FONT_FAMILIES } from '@/theme/tokens';

const SIZE = { width: 900, height: 1260 };
const LINE_HEIGHT = 96;
const PAPER_COLOR = '#FAF3E3';

/** Draws `text` as a printed card and returns it as a PNG data URL. */
export function renderSampleCard(text: string): string {
  const canvas = Object.assign(document.createElement('canvas'), SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.fillStyle = PAPER_COLOR;
  context.fillRect(0, 0, SIZE.width, SIZE.height);
  context.strokeStyle = '#EBDCB8';
  context.stroke(new Path2D(buildStarGridPath(SIZE)));

  const arch = new Path2D(
    buildArchPath({ centerX: SIZE.width / 2, top: 50, bottom: SIZE.height, width: SIZE.width - 100 }),
  );
  Object.assign(context, { strokeStyle: '#D9B871', lineWidth: 4 });
  context.fill(arch);
  context.stroke(arch);

  const lines = text.split('\n');
  const firstBaseline = 760 - (lines.length * LINE_HEIGHT) / 2;
  Object.assign(context, {
    fillStyle: '#4A3410',
    font: `50px "${FONT_FAMILIES.serif}"`,
    textAlign: 'center',
    direction: 'rtl',
  });
  lines.forEach((line, index) => context.fillText(line, SIZE.width / 2, firstBaseline + index * LINE_HEIGHT));
  return canvas.toDataURL();
}
