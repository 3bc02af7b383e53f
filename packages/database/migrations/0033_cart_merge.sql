-- Adds the guest's lines to the user's; both carts are locked. Returns the CartAdjustment array.
CREATE FUNCTION merge_cart_entries(guest_key text, user_key text, new_version bigint) RETURNS jsonb
LANGUAGE plpgsql AS $$
DECLARE
  line_count integer;
  last_sort_order bigint;
  line record;
  new_qty integer;
  adjustments jsonb[] := '{}';
BEGIN
  SELECT count(*) FILTER (WHERE qty > 0), coalesce(max(sort_order), 0) INTO line_count, last_sort_order
  FROM cart_entries WHERE owner_key = user_key;

  FOR line IN
    SELECT
      guest.product_id, guest.client_id, guest.other_writer_version, name_mn, name_en,
      existing.qty IS NULL AS is_new,
      guest.qty + coalesce(existing.qty, 0) AS requested_qty,
      coalesce(existing.price_at_add, guest.price_at_add) AS price_at_add,
      coalesce(existing.channel, guest.channel) AS channel,
      coalesce(existing.sort_order, last_sort_order + guest.sort_order) AS sort_order,
      -- Null for a sold-out or inactive product. least() ignores null, so that line keeps its quantity.
      (SELECT max(qty) FROM list_orderable_stock(products)) AS available_qty
    FROM cart_entries AS guest
    JOIN products ON products.id = guest.product_id
    LEFT JOIN cart_lines AS existing ON existing.owner_key = user_key AND existing.product_id = guest.product_id
    WHERE guest.owner_key = guest_key AND guest.qty > 0
    ORDER BY guest.sort_order
  LOOP
    line_count := line_count + line.is_new::integer;
    IF line.is_new AND line_count > max_cart_lines() THEN
      new_qty := 0;
    ELSE
      new_qty := least(line.requested_qty, line.available_qty, max_line_qty());
      -- A line that moves unchanged keeps its writer, so that writer's queued `set` or `remove` still applies.
      PERFORM save_cart_entry(ROW(
        user_key, line.product_id, new_qty, line.price_at_add, line.channel, line.sort_order,
        CASE WHEN line.is_new AND new_qty = line.requested_qty THEN line.client_id END,
        new_version, line.other_writer_version, now()
      ));
    END IF;
    IF new_qty < line.requested_qty THEN
      adjustments := array_append(adjustments, jsonb_build_object(
        'productId', line.product_id, 'name', jsonb_build_object('mn', line.name_mn, 'en', line.name_en),
        'requestedQty', line.requested_qty, 'qty', new_qty
      ));
    END IF;
  END LOOP;

  -- The guest's removals move too, so that a queued `set` cannot restore a line that a store has sold.
  PERFORM save_cart_entry(ROW(
    user_key, product_id, 0, price_at_add, channel, last_sort_order + sort_order,
    client_id, new_version, other_writer_version, now()
  ))
  FROM cart_entries
  WHERE owner_key = guest_key AND qty = 0
    AND product_id NOT IN (SELECT product_id FROM cart_lines WHERE owner_key = user_key);
  RETURN to_jsonb(adjustments);
END $$;

-- Moves a guest's cart into a user's, once, and redirects the guest's key. Returns the CartAdjustment array.
CREATE FUNCTION merge_carts(guest_key text, user_key text) RETURNS jsonb
LANGUAGE plpgsql AS $$
DECLARE
  guest_cart carts;
  new_version bigint;
  adjustments jsonb := '[]';
BEGIN
  -- The guest's cart is locked before the user's, the order in which lock_cart follows a merge.
  INSERT INTO carts (owner_key) VALUES (guest_key)
  ON CONFLICT (owner_key) DO UPDATE SET updated_at = now()
  RETURNING * INTO guest_cart;
  PERFORM lock_cart(user_key);
  IF guest_cart.merged_into = user_key THEN
    RETURN guest_cart.merge_adjustments;
  END IF;

  -- If the guest was merged into another user, everything stays with that user and only the redirect changes.
  IF guest_cart.merged_into IS NULL THEN
    IF guest_cart.version > 0 THEN
      -- Exceeds both versions, so a baseVersion from either cart is older than the merge.
      SELECT greatest(version, guest_cart.version) + 1 INTO new_version FROM carts WHERE owner_key = user_key;
      adjustments := merge_cart_entries(guest_key, user_key, new_version);
      DELETE FROM cart_entries WHERE owner_key = guest_key;
      PERFORM publish_cart_version(user_key, new_version), publish_cart_version(guest_key, new_version);
    END IF;
    UPDATE cart_operations SET owner_key = user_key WHERE owner_key = guest_key;
  END IF;
  UPDATE carts SET merged_into = user_key, merge_adjustments = adjustments WHERE owner_key = guest_key;
  RETURN adjustments;
END $$;
