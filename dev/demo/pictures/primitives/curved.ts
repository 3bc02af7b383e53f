import {
  blurMarkup,
  clipMarkup,
  fillPath,
  joinMarkup,
  type Markup,
  strokePath,
  transformMarkup,
} from './flat';
import {
  createArc,
  findHull,
  formatPath,
  getScale,
  parsePoints,
  type Shape,
  smoothPoints,
  type Vector,
} from './geometry';
import { createGradient, createShading, shadeColor } from './paint';
import { type Decals, drawBoxDecals, drawDecal, getShade } from './prisms';

/** A box with every edge rounded: upholstery or moulded plastic. */
export function drawCushion(
  bottomCenter: Vector,
  size: Vector,
  color: string,
  maxRadius: number,
  decals: Decals = {},
): Shape {
  const [x, y, z] = bottomCenter;
  const [width, height, depth] = size;
  const radius = Math.min(maxRadius, ...size.map(length => length / 2));
  return project => {
    const projectCorners = (signs: string, inset: number): Vector[] =>
      parsePoints<Vector>(signs).map(([signX, signY, signZ]) =>
        project([
          x + signX * (width / 2 - inset),
          y + height / 2 + signY * (height / 2 - inset),
          z + signZ * (depth / 2 - inset),
        ]),
      );
    const canvasRadius = radius * getScale(project);
    const corners =
      '-1,-1,-1 1,-1,-1 -1,1,-1 1,1,-1 -1,-1,1 1,-1,1 -1,1,1 1,1,1';
    const silhouette = formatPath(
      findHull(
        projectCorners(corners, radius).flatMap(([cornerX, cornerY]) =>
          createArc([cornerX, cornerY], canvasRadius, 0, 360, 73).map(
            (point): Vector => [...point, 0],
          ),
        ),
      ),
    );
    const drawFace = (signs: string, normal: Vector): string =>
      fillPath(
        formatPath(projectCorners(signs, radius * 0.25)),
        createShading(
          'diagonal',
          shadeColor(color, getShade(project, normal)),
          0.08,
          0,
          -0.08,
        ),
      );
    const faces = blurMarkup(canvasRadius * 0.36, [
      drawFace('1,-1,-1 1,1,-1 1,1,1 1,-1,1', [1, 0, 0]),
      drawFace('-1,1,-1 1,1,-1 1,1,1 -1,1,1', [0, 1, 0]),
      drawFace('-1,-1,1 1,-1,1 1,1,1 -1,1,1', [0, 0, 1]),
      strokePath(
        formatPath(projectCorners('-0.9,1,1 1,1,1 1,1,-0.8', radius * 0.3)),
        shadeColor(color, 0.26),
        canvasRadius * 0.4,
      ),
    ]);
    return {
      svg: joinMarkup([
        strokePath(
          `${silhouette}Z`,
          shadeColor(color, -0.24),
          2,
          createShading('down', color, -0.06, -0.16, -0.36),
        ),
        clipMarkup(fillPath(silhouette, color), faces),
        drawBoxDecals(project, bottomCenter, size, decals),
      ]),
      vertices: projectCorners(corners, radius * 0.2),
    };
  };
}

/** From the left edge of a round body to its right edge. */
const CYLINDER_SHADES = [-0.2, 0.02, 0.3, 0.12, 0, -0.08, -0.18, -0.3, -0.2];

/** A body of revolution about a vertical axis. `profile` lists `radius,height` points from the bottom up. */
export function drawLathe(
  [x, y, z]: Vector,
  profile: string,
  color: string,
  topDecal?: Markup,
): Shape {
  const points = smoothPoints(parsePoints(profile));
  return project => {
    const rings = points.map(([radius, height]) =>
      createArc([x, z], radius, 0, 360, 65).map(([ringX, ringZ]) =>
        project([ringX, y + height, ringZ]),
      ),
    );
    const bands = points.slice(1).map(([radius, height], index) => {
      const [lowerRadius, lowerHeight] = points[index]!;
      const slope = Math.sin(
        Math.atan2(lowerRadius - radius, height - lowerHeight + 1e-6),
      );
      const shades = CYLINDER_SHADES.map(
        shade => shade * (1 - 0.7 * slope ** 2) + slope * 0.14,
      );
      return fillPath(
        formatPath(findHull([...rings[index]!, ...rings[index + 1]!])),
        createShading('right', color, ...shades),
      );
    });
    const top = strokePath(
      formatPath(rings.at(-1)!),
      createGradient('down', '#00000022', '#ffffff44'),
      1.5,
      createShading('diagonal', color, 0.2, 0.06),
    );
    return {
      svg: joinMarkup([
        bands,
        top,
        drawDecal('top', [x, y + points.at(-1)![1], z], topDecal)(project).svg,
      ]),
      vertices: rings.flat(),
    };
  };
}

/** A rod, handle or cable along a smooth curve through `path`. */
export function drawTube(
  path: string | Vector[],
  diameter: number,
  color: string,
): Shape {
  const points =
    typeof path === 'string'
      ? smoothPoints(parsePoints<Vector>(path), 4)
      : path;
  return project => {
    const vertices = points.map(project);
    const width = diameter * getScale(project);
    const layers = [-0.3, -0.2, -0.1, 0, 0.08, 0.2].map((shade, index) =>
      transformMarkup(
        `translate(${-index * width * 0.028} ${-index * width * 0.028})`,
        strokePath(
          formatPath(vertices),
          shadeColor(color, shade),
          width * (1 - index * 0.165),
        ),
      ),
    );
    return {
      svg: joinMarkup(layers),
      vertices: vertices.flatMap(([x, y, z]) =>
        [-width / 2, width / 2].map((offset): Vector => [
          x + offset,
          y + offset,
          z + offset,
        ]),
      ),
    };
  };
}
