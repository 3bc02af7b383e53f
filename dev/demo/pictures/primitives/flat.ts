import { createHash } from 'node:crypto';

import { defineGradients } from './paint';

/** SVG elements. On the face of a solid, the origin is the centre and y points down. */
export type Markup = string | false | Markup[];

export function joinMarkup(markup: Markup = ''): string {
  return Array.isArray(markup)
    ? markup.map(item => joinMarkup(item)).join('')
    : markup || '';
}

export function createDocument(
  width: number,
  height: number,
  markup: Markup,
): string {
  const body = joinMarkup(markup);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">${defineGradients(body)}${body}</svg>`;
}

/** `x` and `y` are the centre. */
export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${Math.min(radius, width / 2, height / 2)}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  verticalRadius = radius,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${verticalRadius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}Z" fill="${fill}"/>`;
}

export function strokePath(
  path: string,
  stroke: string,
  width: number,
  fill = 'none',
): string {
  return `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function transformMarkup(transform: string, markup: Markup): string {
  return `<g transform="${transform}">${joinMarkup(markup)}</g>`;
}

export function clipMarkup(mask: string, markup: Markup): string {
  const id = `clip-${createHash('sha1').update(mask).digest('hex')}`;
  return `<clipPath id="${id}">${mask}</clipPath><g clip-path="url(#${id})">${joinMarkup(markup)}</g>`;
}
