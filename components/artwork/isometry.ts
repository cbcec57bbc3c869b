/** A box in stud units; `z` and `height` are in brick heights. */
export interface Brick {
  x: number;
  y: number;
  z: number;
  width: number;
  depth: number;
  height: number;
}

interface Frame {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  maxUnit: number;
}

export type Point3D = readonly [x: number, y: number, z: number];

function projectPoint([x, y, z]: Point3D): [number, number] {
  return [(x - y) * 0.866, (x + y) * 0.5 - z * 1.2];
}

export function toPolygonPath(points: Point3D[]): string {
  return `M${points.map((point) => projectPoint(point).join(' ')).join('L')}Z`;
}

/** Returns the SVG transform that scales projected bricks to fit the frame and centers them. */
export function getFitTransform(bricks: Brick[], frame: Frame): string {
  const corners = bricks.flatMap(({ x, y, z, width, depth, height }) => [
    projectPoint([x, y, z + height]),
    projectPoint([x + width, y, z]),
    projectPoint([x, y + depth, z]),
    projectPoint([x + width, y + depth, z]),
  ]);
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const unit = Math.min(frame.width / (right - left), frame.height / (bottom - top), frame.maxUnit);
  const offsetX = frame.centerX - ((left + right) / 2) * unit;
  const offsetY = frame.centerY - ((top + bottom) / 2) * unit;
  return `translate(${offsetX} ${offsetY}) scale(${unit})`;
}

/** Returns the side and the top of an upright cylinder that stands on `base`. */
export function getCylinderPaths(base: Point3D, radius: number, height: number) {
  const [centerX, baseY] = projectPoint(base);
  const topY = baseY - height * 1.2;
  const radiusX = radius * 1.22;
  const arc = `a${radiusX} ${radius * 0.7} 0 0 0`;
  const start = `M${centerX - radiusX} ${topY}`;
  return {
    side: `${start}V${baseY}${arc} ${2 * radiusX} 0V${topY}Z`,
    top: `${start}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`,
  };
}
