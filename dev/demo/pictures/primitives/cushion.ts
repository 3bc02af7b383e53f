import { fillPath, joinMarkup, strokePath } from './flat';
import {
  addVectors,
  createArc,
  createRange,
  formatPath,
  getDotProduct,
  getScale,
  normalizeVector,
  parsePoints,
  projectDirection,
  type Shape,
  type Vector,
} from './geometry';
import { createGradient, shadeColor } from './paint';
import { type Decals, drawBoxDecals, getShade, LIGHT } from './prisms';

const [LIGHT_X, LIGHT_Y, LIGHT_Z] = LIGHT;
const LIGHT_TANGENT = normalizeVector([-LIGHT_Y, LIGHT_X, 0]);
const LIGHT_BITANGENT = normalizeVector(addVectors([0, 0, 1], LIGHT, -LIGHT_Z));

const SILHOUETTE_NORMALS = createArc([0, 0], 1, 1, 361, 61).map(
  (point): Vector => [...point, 0],
);

/** Contours of equal brightness, from dark to light. A normal that faces away is clamped to the silhouette. */
const ISOPHOTES = createRange(-0.56, 0.98, 32).map(cosine => ({
  shade: getShade(cosine),
  normals: createArc([0, 0], Math.sqrt(1 - cosine ** 2), 0, 360, 49).map(
    ([tangent, bitangent]) => {
      const [x, y, z] = LIGHT.map(
        (value, axis) =>
          value * cosine +
          LIGHT_TANGENT[axis]! * tangent +
          LIGHT_BITANGENT[axis]! * bitangent,
      ) as Vector;
      return normalizeVector([x, y, Math.max(z, 0)]);
    },
  ),
}));

/** A box with every edge rounded: upholstery or moulded plastic. */
export function drawCushion(
  bottomCenter: Vector,
  size: Vector,
  color: string,
  maxRadius: number,
  decals: Decals = {},
): Shape {
  const center = addVectors(bottomCenter, [0, size[1] / 2, 0]);
  const radius = Math.min(maxRadius, ...size.map(length => length / 2));
  return project => {
    const canvasCenter = project(center);
    const canvasRadius = radius * getScale(project);
    const axes = parsePoints<Vector>('1,0,0 0,1,0 0,0,1').map(axis =>
      projectDirection(project, axis),
    );
    const findSurfacePoint = (normal: Vector): Vector =>
      axes.reduce(
        (point, axis, index) =>
          addVectors(
            point,
            axis,
            Math.sign(getDotProduct(axis, normal)) *
              (size[index]! / 2 - radius),
          ),
        addVectors(canvasCenter, normal, canvasRadius),
      );
    const vertices = SILHOUETTE_NORMALS.map(findSurfacePoint);
    const silhouette = formatPath(vertices);
    return {
      svg: joinMarkup([
        fillPath(silhouette, shadeColor(color, -0.36)),
        ISOPHOTES.map(({ shade, normals }) =>
          fillPath(
            formatPath(normals.map(findSurfacePoint)),
            shadeColor(color, shade),
          ),
        ),
        strokePath(
          silhouette,
          shadeColor(color, -0.18),
          2.5,
          createGradient('down', '#ffffff14', '#80808000', '#0d101824'),
        ),
        drawBoxDecals(project, bottomCenter, size, decals),
      ]),
      vertices,
    };
  };
}
