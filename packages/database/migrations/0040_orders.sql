-- 12 random digits: they cannot be guessed, and need no Latin keyboard.
CREATE FUNCTION generate_order_number() RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
  candidate text;
BEGIN
  LOOP
    -- The last 60 bits of a version 4 UUID come from the secure generator, unlike random().
    candidate := 100000000000 + ('x' || right(replace(gen_random_uuid()::text, '-', ''), 15))::bit(60)::bigint % 900000000000;
    EXIT WHEN NOT EXISTS (SELECT FROM orders WHERE number = candidate);
  END LOOP;
  RETURN candidate;
END $$;

CREATE FUNCTION get_shop_date(instant timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE RETURN (instant AT TIME ZONE 'Asia/Ulaanbaatar')::date;

-- Mirrors calculateMaxPoints in packages/domain; a test compares them.
CREATE FUNCTION calculate_max_points(subtotal bigint) RETURNS bigint LANGUAGE sql IMMUTABLE RETURN subtotal / 2;

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text COLLATE "C" NOT NULL UNIQUE DEFAULT generate_order_number(),
  channel text NOT NULL DEFAULT 'online' CHECK (channel IN ('online', 'store')),
  idempotency_key text COLLATE "C",
  -- Identifies the content of the request, apart from its idempotency key.
  request_hash text,
  -- Whose history lists the order; null for a walk-in sale and after account deletion.
  owner_key text,
  -- The cart that an online payment takes the ordered quantities from.
  cart_key text,
  user_id uuid REFERENCES users ON DELETE SET NULL CHECK (user_id::text = owner_key),
  guest_name text,
  guest_phone phone_number,
  fulfilment text NOT NULL CHECK (fulfilment IN ('delivery', 'pickup')),
  address_snapshot jsonb CHECK ((address_snapshot IS NOT NULL) = (fulfilment = 'delivery')),
  eta_days integer,
  store_id catalog_key REFERENCES stores CHECK ((store_id IS NOT NULL) = (fulfilment = 'pickup')),
  location_id text COLLATE "C" NOT NULL GENERATED ALWAYS AS (coalesce(store_id::text, 'warehouse')) STORED,
  subtotal bigint NOT NULL CHECK (subtotal BETWEEN 0 AND 9000000000000000),
  delivery_fee bigint NOT NULL DEFAULT 0 CHECK (delivery_fee >= 0),
  points_used bigint NOT NULL DEFAULT 0
    CONSTRAINT points_cover_at_most_half_of_subtotal CHECK (points_used BETWEEN 0 AND calculate_max_points(subtotal)),
  total bigint NOT NULL GENERATED ALWAYS AS (subtotal + delivery_fee - points_used) STORED,
  -- Set when the order is delivered or picked up.
  points_earned bigint NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'pending_payment',
  -- On a pending order, the reason that it will expire with unless its last payment check confirms it.
  expiry_reason text CHECK (expiry_reason IN ('timeout', 'replaced', 'out_of_stock', 'sold_in_store')),
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  expires_at timestamptz(3) NOT NULL DEFAULT clock_timestamp() + interval '15 minutes'
);
CREATE INDEX ON orders (owner_key, created_at, id);
CREATE INDEX ON orders (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON orders (created_at);
CREATE INDEX ON orders (status, created_at);
CREATE INDEX ON orders (expires_at) WHERE status = 'pending_payment';
-- An online key is scoped to its buyer, whose cart lock serializes the requests.
CREATE INDEX ON orders (idempotency_key) WHERE channel = 'online';
CREATE UNIQUE INDEX orders_one_per_store_sale ON orders (idempotency_key, store_id) WHERE channel = 'store';
CREATE UNIQUE INDEX orders_one_pending_per_cart ON orders (cart_key)
  WHERE status = 'pending_payment' AND expiry_reason IS NULL;

-- The keys of identical concurrent requests, which received this order instead of one of their own.
CREATE TABLE order_key_aliases (
  idempotency_key text COLLATE "C" NOT NULL,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  PRIMARY KEY (idempotency_key, order_id)
);

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  product_id catalog_key NOT NULL REFERENCES products,
  line_number integer NOT NULL,
  name_mn text NOT NULL,
  name_en text NOT NULL,
  image text,
  warranty_months integer NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  unit_price bigint NOT NULL CHECK (unit_price BETWEEN 0 AND 10000000000),
  serials text[] NOT NULL DEFAULT '{}' CONSTRAINT at_most_one_serial_per_unit CHECK (cardinality(serials) <= qty),
  PRIMARY KEY (order_id, product_id)
);
CREATE INDEX ON order_lines (product_id);

CREATE TABLE order_status_history (
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (order_id, id)
);

-- lines: [{productId, qty, unitPrice, serials?}]. Later catalog edits must not change an order, so the rest is copied.
CREATE FUNCTION insert_order_lines(order_id uuid, lines jsonb) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO order_lines (order_id, product_id, line_number, name_mn, name_en, image, warranty_months, qty, unit_price, serials)
  SELECT
    insert_order_lines.order_id, line.product_id, line.line_number, products.name_mn, products.name_en,
    products.images[1], products.warranty_months, line.qty, line.unit_price, coalesce(line.serials, '{}')
  FROM ROWS FROM (jsonb_to_recordset(lines) AS ("productId" text, qty integer, "unitPrice" bigint, serials text[]))
    WITH ORDINALITY AS line (product_id, qty, unit_price, serials, line_number)
  LEFT JOIN products ON products.id = line.product_id;
END $$;

-- Lines that exceed the available stock. Meaningful only until the order's own units are reserved.
CREATE VIEW order_shortages AS
SELECT orders.id AS order_id, orders.status, order_lines.product_id, coalesce(available_stock.qty, 0) AS available_qty
FROM orders
JOIN order_lines ON order_lines.order_id = orders.id
JOIN products ON products.id = order_lines.product_id
LEFT JOIN available_stock
  ON available_stock.product_id = order_lines.product_id AND available_stock.location_id = orders.location_id
  -- A store may record a sale after its product was deactivated.
  AND (products.active OR orders.channel = 'store')
WHERE order_lines.qty > coalesce(available_stock.qty, 0);

CREATE VIEW order_overview AS
SELECT
  orders.id, number, channel, status, expiry_reason, fulfilment, store_id, address_snapshot,
  coalesce(guest_name, users.display_name) AS customer_name,
  coalesce(guest_phone, users.phone)::text AS customer_phone,
  subtotal, delivery_fee, points_used, total, points_earned, orders.created_at
FROM orders
LEFT JOIN users ON users.id = orders.user_id;

GRANT SELECT ON orders, order_lines, order_status_history, order_overview TO backoffice;
GRANT UPDATE (status) ON orders TO backoffice;
-- An UPDATE evaluates the table's constraints with the writer's privileges.
GRANT EXECUTE ON FUNCTION calculate_max_points TO backoffice;
GRANT UPDATE (serials) ON order_lines TO backoffice;
