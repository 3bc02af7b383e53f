import {
  addVectors,
  createArc,
  createRange,
  fillPath,
  findHull,
  formatPath,
  INK,
  type Markup,
  type Projection,
  rotateVector,
  type Shape,
  type Vector,
} from './primitives';

/** In degrees. Drawings list their shapes from back to front for a yaw of 0 to 60. */
export interface Camera {
  yaw: number;
  pitch: number;
}

/** A canvas area; `x` and `y` are its centre. */
interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface ProjectedShapes {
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

/** Stacks translucent copies of `hulls`, each larger than the last. This renders several times faster than a blur filter. */
function drawShadow(
  hulls: Vector[][],
  spread: number,
  layerCount: number,
  layerAlpha: string,
): Markup {
  return createRange(0, 1, layerCount).map(fraction => {
    const paths = hulls.map(hull => {
      const center: Vector = [
        getBounds(hull, 0).center,
        getBounds(hull, 1).center,
        0,
      ];
      const offsets = createArc([0, 0], spread * fraction, 0, 360, 13);
      const vertices = hull.map(vertex =>
        addVectors(
          center,
          addVectors(vertex, center, -1),
          0.68 + 0.32 * Math.sqrt(fraction),
        ),
      );
      return formatPath(
        findHull(
          vertices.flatMap(([x, y]) =>
            offsets.map(([offsetX, offsetY]): Vector => [
              x + offsetX,
              y + offsetY * 0.45,
              0,
            ]),
          ),
        ),
      );
    });
    return paths.length > 0 && fillPath(paths.join('Z'), INK + layerAlpha);
  });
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
  const projectFromCamera = (viewpoint: Camera, vector: Vector): Vector => {
    const [x, y, z] = rotateToCamera(vector, viewpoint);
    return [
      frame.x + (x - horizontal.center) * scale,
      frame.y - (y - vertical.center) * scale,
      z * scale,
    ];
  };
  const project: Projection = vector => projectFromCamera(camera, vector);

  const findFootprint = (vertices: Vector[], viewpoint = camera): Vector[] =>
    findHull(
      vertices.map(([x, , z]) => projectFromCamera(viewpoint, [x, 0, z])),
    );
  const footprint = findFootprint(allVertices);
  const contactAreas = shapeVertices
    .map(vertices =>
      findFootprint(vertices.filter(([, y]) => y <= vertical.size * 0.02)),
    )
    .filter(hull => hull.length > 0);

  return {
    markup: [
      drawShadow([footprint], 44, 20, '03'),
      drawShadow(contactAreas, 14, 6, '0c'),
      shapes.map(shape => shape(project).svg),
    ],
    floorTop: getBounds(findFootprint(allVertices, fitCamera), 1).min,
  };
}
