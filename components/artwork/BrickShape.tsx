import { Path } from 'react-native-svg';

import { HIGHLIGHT, SHADE } from './artworkColors';
import { getCylinderPaths, toPolygonPath, type Brick, type Point3D } from './isometry';

interface BrickShapeProps {
  brick: Brick;
  color: string;
  shape?: 'box' | 'slope' | 'cylinder';
  hasStuds?: boolean;
}

interface ShadedPathProps {
  path: string;
  color: string;
  /** Opacity of a white overlay if positive, of a black overlay if negative. */
  light: number;
}

const STUD_RADIUS = 0.3;
const STUD_HEIGHT = 0.18;
const SLOPE_LIP_HEIGHT = 0.18;

function ShadedPath({ path, color, light }: ShadedPathProps) {
  return (
    <>
      <Path d={path} fill={color} />
      <Path d={path} fill={light > 0 ? HIGHLIGHT : SHADE} fillOpacity={Math.abs(light)} />
    </>
  );
}

function getBoxFaces({ x, y, z, width, depth, height }: Brick, isSloped: boolean) {
  const [right, front, top] = [x + width, y + depth, z + height];
  const ridge = isSloped ? y + 1 : front;
  const lip = isSloped ? z + SLOPE_LIP_HEIGHT : top;
  const backLeft: Point3D = [x, y, top];
  const backRight: Point3D = [right, y, top];
  const ridgeLeft: Point3D = [x, ridge, top];
  const ridgeRight: Point3D = [right, ridge, top];
  const lipLeft: Point3D = [x, front, lip];
  const lipRight: Point3D = [right, front, lip];
  const baseLeft: Point3D = [x, front, z];
  const baseRight: Point3D = [right, front, z];
  const baseBack: Point3D = [right, y, z];
  return [
    { light: 0.24, path: toPolygonPath([backLeft, backRight, ridgeRight, ridgeLeft]) },
    { light: 0.1, path: toPolygonPath([ridgeLeft, ridgeRight, lipRight, lipLeft]) },
    { light: -0.04, path: toPolygonPath([lipLeft, lipRight, baseRight, baseLeft]) },
    { light: -0.22, path: toPolygonPath([backRight, ridgeRight, lipRight, baseRight, baseBack]) },
  ];
}

function getCylinderFaces({ x, y, z, width, height }: Brick) {
  const { side, top } = getCylinderPaths([x + width / 2, y + width / 2, z], width / 2, height);
  return [
    { light: -0.12, path: side },
    { light: 0.24, path: top },
  ];
}

/** All studs share two paths, which keeps a list row's SVG small. */
function getStudFaces({ x, y, z, width, height }: Brick, rowCount: number) {
  const studs = Array.from({ length: width * rowCount }, (_, index) =>
    getCylinderPaths(
      [x + (index % width) + 0.5, y + Math.floor(index / width) + 0.5, z + height],
      STUD_RADIUS,
      STUD_HEIGHT,
    ),
  );
  return [
    { light: -0.16, path: studs.map((stud) => stud.side).join('') },
    { light: 0.42, path: studs.map((stud) => stud.top).join('') },
  ];
}

export function BrickShape({ brick, color, shape = 'box', hasStuds = true }: BrickShapeProps) {
  const isSloped = shape === 'slope';
  const faces = [
    ...(shape === 'cylinder' ? getCylinderFaces(brick) : getBoxFaces(brick, isSloped)),
    ...(hasStuds ? getStudFaces(brick, isSloped ? 1 : brick.depth) : []),
  ];
  return faces.map((face, index) => <ShadedPath key={index} color={color} {...face} />);
}
