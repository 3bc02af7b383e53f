import type { Api } from '../context';

// The deepest objects of a body, such as an order's address, are its direct children.
const BODY_DEPTH = 2;

function deleteProperties(
  target: unknown,
  absentValue: null | '',
  depth: number,
): void {
  if (
    depth === 0 ||
    typeof target !== 'object' ||
    !target ||
    Array.isArray(target)
  )
    return;
  for (const [name, value] of Object.entries(target)) {
    if (value === absentValue) Reflect.deleteProperty(target, name);
    else deleteProperties(value, absentValue, depth - 1);
  }
}

/** Treats what HTTP clients send for an unset value as omitted: an empty body, an empty query parameter or a null field. */
export function ignoreAbsentValues(root: Api): void {
  root.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody =
      headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });
  root.addHook('preValidation', ({ method, query, body }, _reply, done) => {
    deleteProperties(query, '', 1);
    // In a PATCH, null asks to clear the field, so ignoring it would report a change that did not happen.
    if (method !== 'PATCH') deleteProperties(body, null, BODY_DEPTH);
    done();
  });
}
