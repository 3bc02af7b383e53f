export type Point = [x: number, y: number];
/** In a drawing: centimetres to the right, up from the floor and towards the viewer. */
export type Vector = [x: number, y: number, z: number];
/** Maps a drawing's coordinates to the canvas (y down) and a depth. Always affine. */
export type Projection = (vector: Vector) => Vector;
/** `vertices` are projected, and bound the shape. */
export type Shape = (project: Projection) => {
  svg: string;
  vertices: Vector[];
};

export function addVectors(
  left: Vector,
  right: Vector,
  rightFactor = 1,
): Vector {
  return [
    left[0] + right[0] * rightFactor,
    left[1] + right[1] * rightFactor,
    left[2] + right[2] * rightFactor,
  ];
}

export function projectDirection(
  project: Projection,
  direction: Vector,
): Vector {
  return addVectors(project(direction), project([0, 0, 0]), -1);
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function normalizeVector(vector: Vector): Vector {
  return addVectors([0, 0, 0], vector, 1 / Math.hypot(...vector));
}

export function getScale(project: Projection): number {
  return Math.hypot(...projectDirection(project, [1, 0, 0]));
}

function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [
    x * Math.cos(radians) - y * Math.sin(radians),
    x * Math.sin(radians) + y * Math.cos(radians),
  ];
}

/** Positive degrees tip the top forward (x), turn the front left (y), or tip the top left (z). */
export function rotateVector(
  [x, y, z]: Vector,
  axis: 'x' | 'y' | 'z',
  degrees: number,
): Vector {
  if (axis === 'x') return [x, ...rotatePoint([y, z], degrees)];
  if (axis === 'z') return [...rotatePoint([x, y], degrees), z];
  const [rotatedX, rotatedZ] = rotatePoint([x, z], degrees);
  return [rotatedX, y, rotatedZ];
}

/** Rotates `shapes` about the origin, then moves the origin to `position`. */
export function transformShapes(
  position: Vector,
  axis: 'x' | 'y' | 'z',
  degrees: number,
  shapes: Shape[],
): Shape[] {
  return shapes.map(
    shape => project =>
      shape(vector =>
        project(addVectors(position, rotateVector(vector, axis, degrees))),
      ),
  );
}

export function moveShapes(offset: Vector, shapes: Shape[]): Shape[] {
  return transformShapes(offset, 'y', 0, shapes);
}

/** Returns `count` evenly spaced values from `first` to `last`. */
export function createRange(
  first: number,
  last: number,
  count: number,
): number[] {
  return Array.from(
    { length: count },
    (_, index) =>
      first + (last - first) * (count === 1 ? 0.5 : index / (count - 1)),
  );
}

/** Returns the centres of `count` equal parts of a `length` that is centred on 0. */
export function splitLength(length: number, count: number): number[] {
  const lastCenter = (length - length / count) / 2;
  return createRange(-lastCenter, lastCenter, count);
}

export function createArc(
  [x, y]: Point,
  radius: number,
  fromDegrees: number,
  toDegrees: number,
  count = 48,
): Point[] {
  return createRange(fromDegrees, toDegrees, count).map(degrees => {
    const [offsetX, offsetY] = rotatePoint([radius, 0], degrees);
    return [x + offsetX, y + offsetY];
  });
}

/** Counterclockwise and centred on the origin. */
export function createRoundedOutline(
  width: number,
  height: number,
  maxRadius: number,
): Point[] {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const arcPointCount = 2 + Math.round((44 * radius) / Math.max(width, height));
  const x = width / 2 - radius;
  const y = height / 2 - radius;
  return parsePoints(`${x},${y} ${-x},${y} ${-x},${-y} ${x},${-y}`).flatMap(
    (center, index) =>
      createArc(center, radius, index * 90, index * 90 + 90, arcPointCount),
  );
}

/** Parses the syntax of SVG's `points` attribute: `0,0 10,5`. */
export function parsePoints<Coordinates extends Point | Vector = Point>(
  text: string,
): Coordinates[] {
  return text
    .split(' ')
    .map(point => point.split(',').map(Number) as Coordinates);
}

/** Chaikin's corner cutting. The ends stay fixed, and a repeated point stays sharp. */
export function smoothPoints<Coordinates extends Point | Vector>(
  points: Coordinates[],
  passCount = 3,
): Coordinates[] {
  if (passCount === 0 || points.length < 3) return points;
  const cutPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map(
        fraction =>
          points[index]!.map(
            (start, axis) => start + (end[axis]! - start) * fraction,
          ) as Coordinates,
      ),
    );
  return smoothPoints(
    [points[0]!, ...cutPoints.slice(1, -1), points.at(-1)!],
    passCount - 1,
  );
}

/** The convex hull in x and y, by Andrew's monotone chain. */
export function findHull(vertices: Vector[]): Vector[] {
  const buildChain = (sortedVertices: Vector[]): Vector[] => {
    const chain: Vector[] = [];
    for (const vertex of sortedVertices) {
      while (chain.length > 1) {
        const [startX, startY] = chain.at(-2)!;
        const [endX, endY] = chain.at(-1)!;
        if (
          (endX - startX) * (vertex[1] - startY) >
          (endY - startY) * (vertex[0] - startX)
        )
          break;
        chain.pop();
      }
      chain.push(vertex);
    }
    return chain.slice(0, -1);
  };
  const sortedVertices = vertices.toSorted(
    (left, right) => left[0] - right[0] || left[1] - right[1],
  );
  return [
    ...buildChain(sortedVertices),
    ...buildChain(sortedVertices.toReversed()),
  ];
}

export function formatPath(points: (Point | Vector)[]): string {
  return `M${points.map(([x, y]) => `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`).join(' ')}`;
}
