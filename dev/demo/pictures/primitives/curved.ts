import {
  fillPath,
  joinMarkup,
  type Markup,
  strokePath,
  transformMarkup,
} from './flat';
import {
  createArc,
  createRange,
  findHull,
  formatPath,
  getScale,
  parsePoints,
  type Shape,
  smoothPoints,
  type Vector,
} from './geometry';
import { createGradient, createShading, shadeColor } from './paint';
import { drawDecal } from './prisms';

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
      createArc([x, z], radius, 0, 360, 49).map(([ringX, ringZ]) =>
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
    const layers = createRange(0, 0.9, 14).map(inset =>
      transformMarkup(
        `translate(${-inset * width * 0.17} ${-inset * width * 0.17})`,
        strokePath(
          formatPath(vertices),
          shadeColor(color, inset * 0.55 - 0.28),
          width * (1 - inset),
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
