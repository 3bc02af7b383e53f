import {
  blurMarkup,
  findHull,
  formatPath,
  INK,
  type Markup,
  type Projection,
  rotateVector,
  type Shape,
  strokePath,
  type Vector,
} from './primitives';

/** In degrees. Drawings list their shapes from back to front for a yaw of 0 to 60. */
export interface Camera {
  yaw: number;
  pitch: number;
}

/** A canvas area; `x` and `y` are its centre. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ProjectedShapes {
  markup: Markup;
  /** The canvas y of the farthest point of the floor under the shapes. */
  floorTop: number;
}

function getBounds(
  vertices: Vector[],
  axis: number,
): { min: number; size: number; center: number } {
  const min = vertices.reduce(
    (value, vertex) => Math.min(value, vertex[axis]!),
    Infinity,
  );
  const max = vertices.reduce(
    (value, vertex) => Math.max(value, vertex[axis]!),
    -Infinity,
  );
  return { min, size: max - min, center: (min + max) / 2 };
}

function rotateToCamera(vector: Vector, { yaw, pitch }: Camera): Vector {
  return rotateVector(rotateVector(vector, 'y', yaw), 'x', pitch);
}

/** Draws `shapes` and their shadows to fit `frame`. An animation passes a fixed `fitCamera` to keep the scale constant. */
export function projectShapes(
  shapes: Shape[],
  camera: Camera,
  frame: Frame,
  fitCamera = camera,
): ProjectedShapes {
  const shapeVertices = shapes.map(shape => shape(vector => vector).vertices);
  const allVertices = shapeVertices.flat();
  const fittedVertices = allVertices.map(vertex =>
    rotateToCamera(vertex, fitCamera),
  );
  const horizontal = getBounds(fittedVertices, 0);
  const vertical = getBounds(fittedVertices, 1);
  const scale = Math.min(
    frame.width / horizontal.size,
    frame.height / vertical.size,
  );
  const project: Projection = vector => {
    const [x, y, z] = rotateToCamera(vector, camera);
    return [
      frame.x + (x - horizontal.center) * scale,
      frame.y - (y - vertical.center) * scale,
      z * scale,
    ];
  };
  const projectToFloor: Projection = ([x, , z]) => project([x, 0, z]);

  const drawShadow = (
    maxHeight: number,
    blur: number,
    opacity: number,
  ): string =>
    blurMarkup(
      blur,
      shapeVertices.map(vertices => {
        const hull = findHull(
          vertices.filter(([, y]) => y <= maxHeight).map(projectToFloor),
        );
        return (
          hull.length > 0 &&
          strokePath(`${formatPath(hull)}Z`, INK, blur * 1.6, INK)
        );
      }),
      opacity,
    );

  return {
    markup: [
      drawShadow(Infinity, 15, 0.2),
      drawShadow(vertical.size * 0.03, 4, 0.35),
      shapes.map(shape => shape(project).svg),
    ],
    floorTop: getBounds(allVertices.map(projectToFloor), 1).min,
  };
}
