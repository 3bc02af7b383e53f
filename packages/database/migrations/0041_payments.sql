-- One row per attempt to create a QPay invoice, written before QPay is called.
CREATE TABLE invoices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  -- Known only to QPay, as part of the callback URL.
  callback_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  gateway_id text UNIQUE,
  -- abandoned: no buyer saw it. closing: it must be cancelled at QPay, or its payment recorded.
  status text NOT NULL DEFAULT 'creating'
    CHECK (status IN ('creating', 'abandoned', 'open', 'closing', 'cancelled', 'paid')),
  -- The QR code and bank links, which QPay returns only once; cleared when the order stops being payable.
  payment_options jsonb,
  -- When a server must next reconcile the invoice with QPay; null while there is nothing to do.
  due_at timestamptz(3),
  reconciled_at timestamptz,
  retry_count integer NOT NULL DEFAULT 0,
  -- QPay reported a payment that no check has returned yet.
  is_payment_reported boolean NOT NULL DEFAULT false,
  -- The payment ids that callbacks named, which are unverified.
  reported_payment_ids text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON invoices (order_id);
CREATE INDEX ON invoices (due_at) WHERE due_at IS NOT NULL;
CREATE UNIQUE INDEX invoices_one_active_per_order ON invoices (order_id) WHERE status IN ('creating', 'open');

-- Payments that QPay has confirmed. One without a refund paid for its order.
CREATE TABLE payments (
  -- QPay's payment_id.
  id text PRIMARY KEY,
  invoice_id bigint NOT NULL REFERENCES invoices,
  order_id uuid NOT NULL REFERENCES orders,
  amount bigint NOT NULL CHECK (amount >= 0),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON payments (order_id);

-- Money owed to a buyer. QPay cannot refund a bank transfer, so staff pay it and set settled_at.
CREATE TABLE refunds (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  -- Null for a store sale, which is paid at the POS terminal.
  payment_id text UNIQUE REFERENCES payments,
  amount bigint NOT NULL CHECK (amount >= 0),
  reason text NOT NULL
    CHECK (reason IN ('order_cancelled', 'order_expired', 'out_of_stock', 'amount_mismatch', 'duplicate_payment')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  settled_at timestamptz(3),
  settlement_reference text
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (id) WHERE settled_at IS NULL;

-- A QPay login revokes the previous token, so all replicas share one.
CREATE TABLE gateway_tokens (
  username text PRIMARY KEY,
  access_token text,
  renew_at timestamptz,
  -- Set while one replica logs in; a lease, because no lock may span an HTTP call.
  leased_until timestamptz
);

CREATE VIEW refund_overview AS
SELECT
  refunds.id, order_id, number AS order_number, customer_name, customer_phone, payment_id, amount, reason,
  refunds.created_at, settled_at, settlement_reference
FROM refunds
JOIN order_overview ON order_overview.id = refunds.order_id;

GRANT SELECT ON payments, refunds, refund_overview TO backoffice;
GRANT UPDATE (settled_at, settlement_reference) ON refunds TO backoffice;
