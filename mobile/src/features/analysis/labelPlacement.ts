/** Pixels from the bottom left corner of the plot. */
export interface Point {
  x: number;
  y: number;
}

export interface Plot {
  height: number;
  /** Each line's points, from left to right. */
  lines: Point[][];
}

interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** The distances from a point to the near and far edges of its label. */
const LABEL_NEAR = 6;
const LABEL_FAR = 20;

function crossesBox(start: Point, end: Point, box: Box): boolean {
  const left = Math.max(start.x, box.left);
  const right = Math.min(end.x, box.right);
  const getY = (x: number) => start.y + ((x - start.x) * (end.y - start.y)) / (end.x - start.x);
  const heights = [getY(left), getY(right)];
  return left <= right && Math.min(...heights) <= box.top && Math.max(...heights) >= box.bottom;
}

/** `Infinity` for a box that leaves the plot. */
function countCrossings(box: Box, plot: Plot): number {
  if (box.bottom < 0 || box.top > plot.height) return Infinity;
  return plot.lines.filter((line) =>
    line.some((start, index) => {
      const end = line[index + 1];
      return end && crossesBox(start, end, box);
    }),
  ).length;
}

/** The side of `point` on which fewer lines cross its label. A tie goes above. */
export function chooseLabelSide({ x, y }: Point, labelWidth: number, plot: Plot) {
  const edges = { left: x - labelWidth / 2, right: x + labelWidth / 2 };
  const boxAbove = { ...edges, bottom: y + LABEL_NEAR, top: y + LABEL_FAR };
  const boxBelow = { ...edges, bottom: y - LABEL_FAR, top: y - LABEL_NEAR };
  return countCrossings(boxBelow, plot) < countCrossings(boxAbove, plot) ? 'below' : 'above';
}
