import {
  clientMessageSchema,
  ERROR_STATUSES,
  HEARTBEAT_INTERVAL_MS,
  type ServerEvent,
  SOCKET_CLOSE_CODES,
} from '@avdar/domain';

import type { ApiRoute } from '../../testing/routeTable';
import { formatCode, renderTable } from './markdown';
import { TypeFormatter } from './TypeFormatter';

const EVENT_DESCRIPTIONS: {
  [Event in ServerEvent as Event['type']]: [
    fields: (keyof Event)[],
    meaning: string,
  ];
} = {
  resync: [
    [],
    'Authentication succeeded, or events were lost: fetch everything again',
  ],
  heartbeat: [
    [],
    `Sent every ${HEARTBEAT_INTERVAL_MS / 1000} s, with a ping that must be answered`,
  ],
  cart_changed: [['version'], 'The cart has a new version'],
  order_changed: [
    ['orderId', 'number', 'status'],
    "An order's status or refunds changed",
  ],
  post_changed: [
    ['postId'],
    "A video of the customer's post became ready or failed",
  ],
  products_changed: [['productIds'], 'Watched products or their stock changed'],
};

const CLOSE_REASONS: Record<keyof typeof SOCKET_CLOSE_CODES, string> = {
  invalidMessage: 'A message is not a valid `ClientMessage`',
  unauthenticated: 'The token is expired or revoked',
  limitExceeded: 'Too many sockets or messages',
};

function getPath(route: ApiRoute): string {
  return route.name.split(' ')[1]!.replace(/:\w+/g, ':');
}

function renderRoutes(
  routes: ApiRoute[],
  requests: TypeFormatter,
  responses: TypeFormatter,
): string {
  const rows = [...routes]
    .sort((first, second) =>
      getPath(first).localeCompare(getPath(second), 'en'),
    )
    .map(({ name, access, summary = '', querystring, body, response }) => {
      const request = body ?? querystring;
      return [
        formatCode(name),
        access,
        request ? formatCode(requests.formatSchema(request)) : '',
        response ? formatCode(responses.formatSchema(response[200])) : '',
        summary,
      ];
    });
  return renderTable(
    ['Route', 'Access', 'Query or body', 'Response', 'Purpose'],
    rows,
  );
}

function renderDefinitions({ definitions }: TypeFormatter): string {
  return [...definitions]
    .map(([name, definition]) => `- **${name}**: ${formatCode(definition)}`)
    .sort()
    .join('\n');
}

function renderErrorCodes(): string {
  const entries = Object.entries(ERROR_STATUSES);
  const rows = [...new Set(Object.values(ERROR_STATUSES))]
    .sort()
    .map(status => [
      String(status),
      entries
        .filter(entry => entry[1] === status)
        .map(([code]) => formatCode(code))
        .join(', '),
    ]);
  return renderTable(['Status', 'Codes'], rows);
}

/** Returns the generated sections of docs/api.md by name. */
export function renderApiSections(routes: ApiRoute[]): Record<string, string> {
  const requests = new TypeFormatter('input');
  const responses = new TypeFormatter('output');
  requests.formatSchema(clientMessageSchema);
  const routeTable = renderRoutes(routes, requests, responses);
  return {
    routes: routeTable,
    requestTypes: renderDefinitions(requests),
    responseTypes: renderDefinitions(responses),
    errorCodes: renderErrorCodes(),
    events: renderTable(
      ['`type`', 'Other fields', 'Meaning'],
      Object.entries(EVENT_DESCRIPTIONS).map(([type, [fields, meaning]]) => [
        formatCode(type),
        fields.map(formatCode).join(', '),
        meaning,
      ]),
    ),
    closeCodes: renderTable(
      ['Close code', 'Cause'],
      Object.entries(SOCKET_CLOSE_CODES).map(([name, code]) => [
        String(code),
        CLOSE_REASONS[name as keyof typeof CLOSE_REASONS],
      ]),
    ),
  };
}
