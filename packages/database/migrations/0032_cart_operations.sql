-- Applies one validated operation to a locked cart, unless its id is already recorded.
-- line_count and last_sort_order are computed on first use and passed on, so a batch scans the cart once.
CREATE FUNCTION apply_cart_operation(
  cart_key text, source_channel text, operation jsonb, new_version bigint,
  INOUT line_count integer, INOUT last_sort_order bigint, OUT rejection text, OUT has_changed boolean
)
LANGUAGE plpgsql AS $$
DECLARE
  operation_id uuid := operation ->> 'id';
  operation_type text := operation ->> 'type';
  writer_id text := operation ->> 'clientId';
  base_version bigint := (operation ->> 'baseVersion')::numeric;
  entry record;
  old_qty integer;
  new_qty integer;
  is_same_writer boolean;
  conflict_version bigint;
BEGIN
  has_changed := false;
  SELECT products.id, products.price, products.active, cart_entries.* INTO entry
  FROM products LEFT JOIN cart_entries ON owner_key = cart_key AND product_id = products.id
  WHERE products.id = operation ->> 'productId';

  old_qty := coalesce(entry.qty, 0);
  new_qty := CASE operation_type
    WHEN 'add' THEN greatest(old_qty + (operation -> 'qty')::integer, 0)
    WHEN 'set' THEN (operation -> 'qty')::integer
    ELSE 0
  END;
  -- A change without a clientId counts as the caller's own only within the same call.
  is_same_writer := entry.client_id = writer_id OR (entry.client_id IS NULL AND entry.version = new_version);
  conflict_version := CASE WHEN is_same_writer THEN entry.other_writer_version ELSE coalesce(entry.version, 0) END;
  IF old_qty = 0 AND line_count IS NULL THEN
    SELECT count(*) FILTER (WHERE qty > 0), coalesce(max(sort_order), 0) INTO line_count, last_sort_order
    FROM cart_entries WHERE owner_key = cart_key;
  END IF;

  rejection := CASE
    WHEN entry.id IS NULL THEN 'PRODUCT_NOT_FOUND'
    WHEN new_qty = old_qty THEN NULL
    WHEN operation_type <> 'add' AND conflict_version > base_version THEN 'CART_LINE_CHANGED'
    WHEN new_qty < old_qty THEN NULL
    WHEN NOT entry.active THEN 'PRODUCT_UNAVAILABLE'
    WHEN new_qty > max_line_qty() THEN 'QUANTITY_LIMIT_EXCEEDED'
    WHEN old_qty = 0 AND line_count >= max_cart_lines() THEN 'CART_FULL'
  END;

  INSERT INTO cart_operations (id, owner_key, rejection_code) VALUES (operation_id, cart_key, rejection)
  ON CONFLICT DO NOTHING;
  IF NOT FOUND THEN
    SELECT CASE WHEN owner_key = cart_key THEN rejection_code ELSE 'OPERATION_ID_REUSED' END INTO rejection
    FROM cart_operations WHERE id = operation_id;
    RETURN;
  ELSIF rejection IS NOT NULL OR new_qty = old_qty THEN
    RETURN;
  END IF;

  -- A `set` by the writer that removed the line is an undo, which keeps its price, channel and position.
  IF old_qty = 0 AND (operation_type = 'set' AND is_same_writer) IS NOT TRUE THEN
    last_sort_order := last_sort_order + 1;
    entry.price_at_add := entry.price;
    entry.channel := source_channel;
    entry.sort_order := last_sort_order;
  END IF;
  PERFORM save_cart_entry(ROW(
    cart_key, entry.id, new_qty, entry.price_at_add, entry.channel, entry.sort_order,
    writer_id, new_version, conflict_version, now()
  ));
  line_count := line_count + (new_qty > 0)::integer - (old_qty > 0)::integer;
  has_changed := true;
END $$;

CREATE FUNCTION save_cart_entry(entry cart_entries) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cart_entries VALUES (entry.*)
  ON CONFLICT (owner_key, product_id) DO UPDATE SET
    qty = entry.qty, price_at_add = entry.price_at_add, channel = entry.channel, sort_order = entry.sort_order,
    client_id = entry.client_id, version = entry.version, other_writer_version = entry.other_writer_version,
    updated_at = entry.updated_at;
END $$;

-- The write path of every channel. Returns {cart, operationResults}; docs/cart.md has the rules.
CREATE FUNCTION apply_cart_operations(owner_key text, channel text, operations jsonb) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  cart_key text;
  new_version bigint;
  line_count integer;
  last_sort_order bigint;
  outcome record;
  has_changed boolean := false;
  results json[] := '{}';
BEGIN
  PERFORM validate_cart_operations(channel, operations);
  cart_key := lock_cart(owner_key);
  SELECT version + 1 INTO new_version FROM carts WHERE carts.owner_key = cart_key;

  FOR operation_index IN 0 .. jsonb_array_length(operations) - 1 LOOP
    outcome := apply_cart_operation(
      cart_key, channel, operations -> operation_index, new_version, line_count, last_sort_order
    );
    line_count := outcome.line_count;
    last_sort_order := outcome.last_sort_order;
    has_changed := has_changed OR outcome.has_changed;
    results := array_append(results, json_strip_nulls(json_build_object(
      'id', operations -> operation_index -> 'id',
      'status', CASE WHEN outcome.rejection IS NULL THEN 'applied' ELSE 'rejected' END,
      'code', outcome.rejection
    )));
  END LOOP;

  IF has_changed THEN
    PERFORM publish_cart_version(cart_key, new_version);
  END IF;
  RETURN json_build_object('cart', get_cart(cart_key), 'operationResults', results);
END $$;

GRANT EXECUTE ON FUNCTION apply_cart_operations TO backoffice;

-- Subtracts the quantities in `lines` ([{productId, qty}]), so units added since the order stay in the cart.
CREATE FUNCTION remove_purchased_quantities(owner_key text, lines jsonb) RETURNS void
LANGUAGE plpgsql STRICT AS $$
DECLARE
  cart_key text := lock_cart(owner_key);
BEGIN
  -- The channel is recorded only for a new line, which a negative delta never creates.
  PERFORM apply_cart_operations(cart_key, 'store', coalesce(jsonb_agg(jsonb_build_object(
    'id', gen_random_uuid(), 'type', 'add', 'productId', product_id, 'qty', -least(purchased.qty, cart_lines.qty)
  )), '[]'))
  FROM (
    SELECT "productId" AS product_id, sum(qty) AS qty
    FROM jsonb_to_recordset(lines) AS line ("productId" text, qty integer)
    WHERE qty > 0
    GROUP BY "productId"
  ) AS purchased
  JOIN cart_lines USING (product_id)
  WHERE cart_lines.owner_key = cart_key;
END $$;
