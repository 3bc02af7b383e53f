-- Mirrors of the limits in packages/domain/src/cart; a test compares them.
CREATE FUNCTION max_cart_lines() RETURNS integer LANGUAGE sql IMMUTABLE RETURN 250;
CREATE FUNCTION max_line_qty() RETURNS integer LANGUAGE sql IMMUTABLE RETURN 999;
CREATE FUNCTION max_cart_operations() RETURNS integer LANGUAGE sql IMMUTABLE RETURN 500;

-- The backoffice role has no grant on these tables, so every write increments the version and notifies.
CREATE TABLE carts (
  owner_key text PRIMARY KEY,
  version bigint NOT NULL DEFAULT 0,
  -- Set on a guest's cart at sign-in. Reads and writes then go to that cart.
  merged_into text REFERENCES carts ON DELETE CASCADE CHECK (merged_into <> owner_key),
  -- What the merge returned, for a repeated sign-in request.
  merge_adjustments jsonb,
  updated_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 80);
CREATE INDEX ON carts (merged_into) WHERE merged_into IS NOT NULL;

-- A removed line stays with qty 0, so that a stale `set` cannot undo another writer's removal.
CREATE TABLE cart_entries (
  owner_key text NOT NULL REFERENCES carts ON DELETE CASCADE,
  product_id catalog_key NOT NULL REFERENCES products ON DELETE CASCADE,
  qty integer NOT NULL CHECK (qty >= 0),
  price_at_add bigint NOT NULL,
  -- The channel that added the line.
  channel text NOT NULL,
  sort_order bigint NOT NULL,
  -- The clientId of the last writer, and the cart version of its change.
  client_id text,
  version bigint NOT NULL,
  -- The cart version of the last change by any other writer.
  other_writer_version bigint NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_key, product_id)
) WITH (fillfactor = 80);

CREATE VIEW cart_lines AS
SELECT owner_key, product_id, qty, price_at_add, channel, sort_order FROM cart_entries WHERE qty > 0;

-- The first result of every operation, which a replay returns again.
CREATE TABLE cart_operations (
  id uuid PRIMARY KEY,
  owner_key text NOT NULL REFERENCES carts ON DELETE CASCADE,
  rejection_code text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON cart_operations (owner_key);

-- The key of the owner's cart, which for a guest who has signed in is the user's.
CREATE FUNCTION get_cart_key(owner_key text) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce((SELECT merged_into FROM carts WHERE carts.owner_key = get_cart_key.owner_key), owner_key);
END $$;

-- Creates the cart if necessary and locks it. Returns its key.
CREATE FUNCTION lock_cart(owner_key text) RETURNS text
LANGUAGE plpgsql AS $$
#variable_conflict use_column
DECLARE
  cart_key text := lock_cart.owner_key;
BEGIN
  IF (length(cart_key) BETWEEN 1 AND 100) IS NOT TRUE THEN
    PERFORM raise_error('INVALID_REQUEST', 'owner_key must have 1 to 100 characters');
  END IF;
  LOOP
    PERFORM FROM carts WHERE owner_key = cart_key AND merged_into IS NULL FOR NO KEY UPDATE;
    IF FOUND THEN
      RETURN cart_key;
    END IF;
    INSERT INTO carts (owner_key) VALUES (cart_key) ON CONFLICT DO NOTHING;
    cart_key := get_cart_key(cart_key);
  END LOOP;
END $$;

CREATE FUNCTION publish_cart_version(cart_key text, new_version bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE carts SET version = new_version, updated_at = now() WHERE owner_key = cart_key;
  PERFORM notify_owner(cart_key, jsonb_build_object('type', 'cart_changed', 'version', new_version));
END $$;

-- Returns the Cart of packages/domain, with current prices and stock, from one snapshot.
CREATE FUNCTION get_cart(owner_key text) RETURNS json
LANGUAGE plpgsql STABLE STRICT SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_column
DECLARE
  cart_key text := get_cart_key(get_cart.owner_key);
BEGIN
  RETURN (
    SELECT json_build_object(
      'ownerKey', cart_key,
      'version', coalesce((SELECT version FROM carts WHERE owner_key = cart_key), 0),
      'lines', coalesce(json_agg(line), '[]'),
      'subtotal', coalesce(sum(line.qty * line.price), 0)
    )
    FROM (
      SELECT
        product_id AS "productId", qty, price, price_at_add AS "priceAtAdd",
        json_build_object('mn', name_mn, 'en', name_en) AS name,
        images[1] AS "imageUrl", active, channel, sort_order AS "sortOrder",
        (SELECT coalesce(json_object_agg(location_id, qty), '{}') FROM list_orderable_stock(products)) AS stock
      FROM cart_lines JOIN products ON products.id = product_id
      WHERE owner_key = cart_key
      ORDER BY sort_order
    ) AS line
  );
END $$;

GRANT EXECUTE ON FUNCTION get_cart TO backoffice;
