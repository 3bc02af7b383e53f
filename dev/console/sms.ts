import * as z from 'zod';

import { formatPhone, phoneSchema } from '@avdar/domain';
import type { Api } from '@avdar/server';

import { DEMO_CUSTOMER_PHONE } from '../demo/testLogins';
import type { SmsInbox } from '../fakes/smsInbox';
import { html, sendConsolePage } from './html';

export function registerSmsConsole(app: Api, sms: SmsInbox): void {
  app.get(
    '/sms-messages',
    { schema: { querystring: z.object({ phone: phoneSchema.optional() }) } },
    request => ({ items: sms.listMessages(request.query.phone) }),
  );

  app.get('/', (_request, reply) => {
    const rows = sms.listMessages().map(
      ({ phone, text }) =>
        html`<tr>
          <td><strong>${formatPhone(phone)}</strong></td>
          <td lang="mn">${text}</td>
        </tr>`,
    );
    return sendConsolePage(
      reply.header('refresh', '3'),
      'SMS inbox',
      html`<section>
          Sign in to the shop with any Mongolian mobile number, and its code
          appears here.
          <strong>${formatPhone(DEMO_CUSTOMER_PHONE)}</strong> is the demo
          customer, who has orders, points and warranties.
        </section>
        <section>
          ${
            rows.length > 0
              ? html`<table>
                  <thead>
                    <tr>
                      <th>Phone</th>
                      <th>Message</th>
                    </tr>
                  </thead>
                  ${rows}
                </table>`
              : html`<span class="muted">No messages yet.</span>`
          }
        </section>`,
    );
  });
}
