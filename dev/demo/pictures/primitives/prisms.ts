import { joinMarkup, type Markup, strokePath, transformMarkup } from './flat';
import {
  addVectors,
  createRoundedOutline,
  formatPath,
  getDotProduct,
  normalizeVector,
  type Point,
  projectDirection,
  type Projection,
  type Shape,
  type Vector,
} from './geometry';
import { createShading, shadeColor } from './paint';

/** The directions of a decal's x and y axes, and the face's normal. */
const FACES = {
  front: { right: [1, 0, 0], down: [0, -1, 0], normal: [0, 0, 1] },
  top: { right: [1, 0, 0], down: [0, 0, 1], normal: [0, 1, 0] },
  side: { right: [0, 0, -1], down: [0, -1, 0], normal: [1, 0, 0] },
} satisfies Record<string, Record<string, Vector>>;

export type Face = keyof typeof FACES;
export type Decals = Partial<Record<Face, Markup>>;

/** The unit vector towards the light, above the viewer's left shoulder, in canvas coordinates. */
export const LIGHT: Vector = [-0.45, -0.66, 0.6];

/** `cosine` is that of the angle between a surface's normal and `LIGHT`. */
export function getShade(cosine: number): number {
  const exposure = cosine - 0.54;
  return exposure * (exposure > 0 ? 0.55 : 0.32);
}

function shadeSurface(
  color: string,
  project: Projection,
  normal: Vector,
): string {
  return shadeColor(
    color,
    getShade(
      getDotProduct(normalizeVector(projectDirection(project, normal)), LIGHT),
    ),
  );
}

/** Draws flat markup in the plane of `face`. */
export function drawDecal(
  face: Face,
  center: Vector,
  markup: Markup | undefined,
): Shape {
  return project => {
    const { right, down } = FACES[face];
    const matrix = [
      projectDirection(project, right),
      projectDirection(project, down),
      project(center),
    ].flatMap(([x, y]) => [x, y]);
    return {
      svg: markup ? transformMarkup(`matrix(${matrix.join()})`, markup) : '',
      vertices: [],
    };
  };
}

export function drawBoxDecals(
  project: Projection,
  [x, y, z]: Vector,
  [width, height, depth]: Vector,
  decals: Decals,
): string {
  return [
    drawDecal('side', [x + width / 2, y + height / 2, z], decals.side),
    drawDecal('top', [x, y + height, z], decals.top),
    drawDecal('front', [x, y + height / 2, z + depth / 2], decals.front),
  ]
    .map(shape => shape(project).svg)
    .join('');
}

/** Extrudes a counterclockwise `outline` (y up) to `thickness` along the normal of `face`. */
export function drawPrism(
  face: Face,
  center: Vector,
  outline: Point[],
  thickness: number,
  color: string,
): Shape {
  const { right, down, normal } = FACES[face];
  const toVector = (origin: Vector, [x, y]: Point): Vector =>
    addVectors(addVectors(origin, right, x), down, -y);
  return project => {
    const projectOutline = (offset: number): Vector[] =>
      outline.map(point =>
        project(toVector(addVectors(center, normal, offset), point)),
      );
    const near = projectOutline(thickness / 2);
    const far = projectOutline(-thickness / 2);
    const walls = outline.flatMap(([x, y], index) => {
      const nextIndex = (index + 1) % outline.length;
      const [nextX, nextY] = outline[nextIndex]!;
      const wallNormal = toVector([0, 0, 0], [nextY - y, x - nextX]);
      if (projectDirection(project, wallNormal)[2] < 1e-6) return [];
      const fill = shadeSurface(color, project, wallNormal);
      const path = formatPath([
        near[index]!,
        near[nextIndex]!,
        far[nextIndex]!,
        far[index]!,
      ]);
      // The stroke hides the anti-aliasing seam between two walls.
      return {
        depth: near[index]![2],
        svg: strokePath(`${path}Z`, fill, 2, fill),
      };
    });
    const isNearVisible = projectDirection(project, normal)[2] >= 0;
    const capColor = shadeSurface(
      color,
      project,
      addVectors([0, 0, 0], normal, isNearVisible ? 1 : -1),
    );
    const cap = strokePath(
      `${formatPath(isNearVisible ? near : far)}Z`,
      createShading('diagonal', capColor, -0.12, 0.22, -0.2),
      2,
      createShading('diagonal', capColor, 0.1, 0, -0.1),
    );
    return {
      svg: joinMarkup([
        walls
          .sort((left, other) => left.depth - other.depth)
          .map(({ svg }) => svg),
        cap,
      ]),
      vertices: [...near, ...far],
    };
  };
}

type BoxFunction = (
  bottomCenter: Vector,
  size: Vector,
  color: string,
  radius?: number,
  decals?: Decals,
) => Shape;

function createBoxFunction(face: Face): BoxFunction {
  return (bottomCenter, size, color, radius = 0.2, decals = {}) => {
    const measureAlongAxis = (direction: Vector): number =>
      size[direction.findIndex(Boolean)]!;
    const { right, down, normal } = FACES[face];
    const outline = createRoundedOutline(
      measureAlongAxis(right),
      measureAlongAxis(down),
      radius,
    );
    const prism = drawPrism(
      face,
      addVectors(bottomCenter, [0, size[1] / 2, 0]),
      outline,
      measureAlongAxis(normal),
      color,
    );
    return project => {
      const { svg, vertices } = prism(project);
      return {
        svg: svg + drawBoxDecals(project, bottomCenter, size, decals),
        vertices,
      };
    };
  };
}

/** A box whose front has rounded corners. */
export const drawBox = createBoxFunction('front');
/** A box whose top has rounded corners. */
export const drawSlab = createBoxFunction('top');
/** A box whose side has rounded corners. */
export const drawBar = createBoxFunction('side');
