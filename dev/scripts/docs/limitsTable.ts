import { maxHeaderSize } from 'node:http';

import * as backoffice from '@avdar/backoffice';
import * as domain from '@avdar/domain';
import { parseSettings } from '@avdar/server';
import {
  HOURLY_CODES_PER_CLIENT,
  PHONE_LIMITS,
} from '@avdar/server/features/auth/codeSender';
import { MAX_POSTS_PER_DAY } from '@avdar/server/features/feed/postRoutes';
import { MAX_REPORTS_PER_DAY } from '@avdar/server/features/feed/reportRoute';
import { MAX_VIDEO_PIXELS } from '@avdar/server/features/media/processing/inspectVideo';
import { MAX_UPLOADS_PER_DAY } from '@avdar/server/features/media/uploadRoute';
import * as lookup from '@avdar/server/features/orders/lookupRoute';
import { MAX_MESSAGES_PER_HEARTBEAT } from '@avdar/server/features/realtime/clientMessages';
import {
  MAX_MESSAGE_BYTES,
  MAX_SOCKETS_PER_REPLICA,
} from '@avdar/server/features/realtime/index';
import { MAX_SOCKETS_PER_OWNER } from '@avdar/server/features/realtime/SocketRegistry';
import { scaleClientLimit } from '@avdar/server/http/clientRateLimit';

import { type DevServer, getStandInEnvironment } from '../../server/devServer';
import { formatCode, renderTable } from './markdown';

type Limit = [subject: string, maximum: string | number, refusal: string];

function formatErrorCode(code: domain.ErrorCode): string {
  return `${domain.ERROR_STATUSES[code]} ${formatCode(code)}`;
}

function formatBytes(byteCount: number): string {
  return byteCount < domain.BYTES_PER_MEGABYTE
    ? `${byteCount / 1024} KB`
    : `${byteCount / domain.BYTES_PER_MEGABYTE} MB`;
}

function formatRate(maxCount: number, windowSeconds: number): string {
  return `${maxCount} in ${windowSeconds < 3600 ? `${windowSeconds / 60} min` : `${windowSeconds / 3600} h`}`;
}

const INVALID_REQUEST = formatErrorCode('INVALID_REQUEST');
const RATE_LIMITED = formatErrorCode('RATE_LIMITED');
const SOCKET_CLOSED = `Close code ${domain.SOCKET_CLOSE_CODES.limitExceeded}`;
const IMPORT_FAILED = 'The import fails';

const SIZE_LIMITS: Limit[] = [
  [
    'URL and headers',
    formatBytes(maxHeaderSize),
    formatErrorCode('PAYLOAD_TOO_LARGE'),
  ],
  ['Page size', domain.MAX_PAGE_SIZE, INVALID_REQUEST],
  ['Search query', `${domain.MAX_QUERY_LENGTH} characters`, INVALID_REQUEST],
  ['Values of one filter', domain.MAX_FILTER_VALUES, INVALID_REQUEST],
  ['Filtered specifications', domain.MAX_SPEC_FILTERS, INVALID_REQUEST],
  ['Cart operations per request', domain.MAX_CART_OPERATIONS, INVALID_REQUEST],
  ['Cart lines', domain.MAX_CART_LINES, 'Operation result `CART_FULL`'],
  [
    'Quantity of a line',
    domain.MAX_LINE_QTY,
    '400, or result `QUANTITY_LIMIT_EXCEEDED`',
  ],
  [
    'Saved addresses',
    domain.MAX_ADDRESS_COUNT,
    formatErrorCode('ADDRESS_LIMIT_REACHED'),
  ],
  [
    'Wishlist products',
    domain.MAX_WISHLIST_SIZE,
    formatErrorCode('WISHLIST_LIMIT_REACHED'),
  ],
  ['Review', `${domain.MAX_REVIEW_LENGTH} characters`, INVALID_REQUEST],
  ['Caption', `${domain.MAX_CAPTION_LENGTH} characters`, INVALID_REQUEST],
  [
    'Text-only post',
    `${domain.MAX_TEXT_POST_LENGTH} characters`,
    INVALID_REQUEST,
  ],
  ['Photos and videos per post', domain.MAX_POST_MEDIA_COUNT, INVALID_REQUEST],
  [
    'Photo file',
    formatBytes(domain.MAX_MEDIA_BYTES.image),
    formatErrorCode('IMAGE_TOO_LARGE'),
  ],
  ['Photo pixels', domain.MAX_IMAGE_PIXELS, formatErrorCode('TOO_MANY_PIXELS')],
  [
    'Video file',
    formatBytes(domain.MAX_MEDIA_BYTES.video),
    formatErrorCode('VIDEO_TOO_LARGE'),
  ],
  ['Video frame pixels', MAX_VIDEO_PIXELS, formatErrorCode('TOO_MANY_PIXELS')],
  [
    'Video duration',
    `${domain.MAX_VIDEO_DURATION_MS / 1000} s`,
    formatErrorCode('VIDEO_TOO_LONG'),
  ],
  ['Imported CSV file', `${backoffice.MAX_CSV_MEGABYTES} MB`, IMPORT_FAILED],
  ['Imported XLSX file', `${backoffice.MAX_XLSX_MEGABYTES} MB`, IMPORT_FAILED],
  ['Imported rows', backoffice.MAX_ROW_COUNT, IMPORT_FAILED],
  [
    'Imported product image',
    `${backoffice.MAX_IMAGE_MEGABYTES} MB`,
    IMPORT_FAILED,
  ],
  [
    'Price or delivery fee',
    `${backoffice.MAX_AMOUNT} MNT`,
    'The import or SQL statement fails',
  ],
];

const USAGE_LIMITS: Limit[] = [
  [
    'Unused sign-in codes per phone number',
    PHONE_LIMITS.map(limit =>
      formatRate(limit.maxCount, limit.windowSeconds),
    ).join(', '),
    RATE_LIMITED,
  ],
  [
    'Attempts per sign-in code',
    domain.MAX_SIGN_IN_ATTEMPTS,
    formatErrorCode('CODE_EXHAUSTED'),
  ],
  [
    'Failed order lookups per phone number',
    formatRate(lookup.MAX_FAILURES_PER_PHONE, lookup.WINDOW_SECONDS),
    RATE_LIMITED,
  ],
  ['Uploads per customer and day', MAX_UPLOADS_PER_DAY, RATE_LIMITED],
  ['Posts per customer and day', MAX_POSTS_PER_DAY, RATE_LIMITED],
  ['Reports per customer and day', MAX_REPORTS_PER_DAY, RATE_LIMITED],
  ['Sockets per replica', MAX_SOCKETS_PER_REPLICA, RATE_LIMITED],
  ['Sockets per guest or customer', MAX_SOCKETS_PER_OWNER, SOCKET_CLOSED],
  [
    'Messages per socket',
    `${MAX_MESSAGES_PER_HEARTBEAT} in ${domain.HEARTBEAT_INTERVAL_MS / 1000} s`,
    SOCKET_CLOSED,
  ],
  ['Socket message', formatBytes(MAX_MESSAGE_BYTES), 'The socket closes'],
  [
    'Watched products per socket',
    domain.MAX_WATCHED_PRODUCTS,
    `Close code ${domain.SOCKET_CLOSE_CODES.invalidMessage}`,
  ],
];

function listClientLimits(rateLimitPerMinute: number): Limit[] {
  const codeCount = scaleClientLimit(
    rateLimitPerMinute,
    HOURLY_CODES_PER_CLIENT,
  );
  const lookupCount = scaleClientLimit(
    rateLimitPerMinute,
    lookup.FAILURES_PER_CLIENT,
  );
  return [
    [
      'API requests per client',
      formatRate(rateLimitPerMinute, 60),
      RATE_LIMITED,
    ],
    ['Sockets per client', rateLimitPerMinute, RATE_LIMITED],
    ['Sign-in codes per client', formatRate(codeCount, 3600), RATE_LIMITED],
    [
      'Failed order lookups per client',
      formatRate(lookupCount, lookup.WINDOW_SECONDS),
      RATE_LIMITED,
    ],
  ];
}

export function renderLimitsTable({
  app,
  qpay,
}: Pick<DevServer, 'app' | 'qpay'>): string {
  const defaultSettings = parseSettings({
    ...getStandInEnvironment(qpay),
    DATABASE_URL: 'unused',
    MEDIA_DIRECTORY: 'unused',
    PUBLIC_URL: 'http://localhost',
  });
  const limits: Limit[] = [
    [
      'JSON body',
      formatBytes(app.initialConfig.bodyLimit!),
      formatErrorCode('PAYLOAD_TOO_LARGE'),
    ],
    ...SIZE_LIMITS,
    ...listClientLimits(defaultSettings.rateLimitPerMinute),
    ...USAGE_LIMITS,
  ];
  return renderTable(
    ['Subject', 'Maximum', 'Above it'],
    limits.map(([subject, maximum, refusal]) => [
      subject,
      String(maximum).replace(/\d{4,}/g, digits =>
        domain.formatInteger(Number(digits)),
      ),
      refusal,
    ]),
  );
}
