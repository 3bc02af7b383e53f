CREATE FUNCTION has_common_product(target_order_id uuid, lines jsonb) RETURNS boolean
LANGUAGE sql STABLE RETURN EXISTS (
  SELECT FROM order_lines
  WHERE order_id = target_order_id AND lines @> jsonb_build_array(jsonb_build_object('productId', product_id))
);

-- Prevents paying twice for a line: refuses the sale, or expires the cart's online order on override.
CREATE FUNCTION expire_competing_orders(cart_key text, lines jsonb, override_payment boolean) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  order_ids uuid[] := ARRAY(
    SELECT id FROM orders
    WHERE orders.cart_key = expire_competing_orders.cart_key AND status = 'pending_payment' AND has_common_product(id, lines)
    ORDER BY id FOR NO KEY UPDATE
  );
BEGIN
  IF order_ids = '{}' THEN
    RETURN;
  ELSIF override_payment IS NOT TRUE THEN
    PERFORM raise_error(
      'PAYMENT_IN_PROGRESS',
      'the customer has an open online payment for these products; confirm that it is unpaid, then override',
      jsonb_build_object('pendingOrders', list_pending_orders(cart_key))
    );
  END IF;
  UPDATE orders SET status = 'expired', expiry_reason = 'sold_in_store' WHERE id = ANY (order_ids);
END $$;

-- For a sale without cart_version, which would otherwise miss an online payment confirmed a moment ago.
CREATE FUNCTION refuse_recently_paid_lines(buyer_key text, lines jsonb) RETURNS void
LANGUAGE plpgsql STRICT AS $$
DECLARE
  order_number text := (
    SELECT min(number) FROM orders
    WHERE owner_key = buyer_key AND created_at > now() - interval '30 minutes'
      AND status IN ('paid', 'processing', 'ready_for_pickup') AND has_common_product(id, lines)
  );
BEGIN
  IF order_number IS NOT NULL THEN
    PERFORM raise_error(
      'ORDER_ALREADY_PAID',
      format('the customer has just paid for these products online in order %s; override to sell further units', order_number),
      jsonb_build_object('number', order_number)
    );
  END IF;
END $$;

-- Records a sale that is paid and handed over at a store, and returns its receipt. docs/store-integration.md has the rules.
CREATE FUNCTION record_store_sale(
  store_id text, idempotency_key text, lines jsonb,
  cart_code text DEFAULT NULL, customer_phone text DEFAULT NULL,
  points_used bigint DEFAULT 0, override_payment boolean DEFAULT false, cart_version bigint DEFAULT NULL
) RETURNS jsonb
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
#variable_conflict use_variable
DECLARE
  phone text := parse_customer_phone(customer_phone);
  -- Without cart_code, which may have expired or been replaced when a terminal retries.
  content_hash text := md5(jsonb_build_array(lines, phone, points_used)::text);
  sale orders;
  sale_subtotal bigint;
  cart_key text;
  cart_user_id uuid;
  sale_user_id uuid;
  buyer_key text;
BEGIN
  PERFORM limit_idle_transaction();
  IF (length(idempotency_key) BETWEEN 1 AND 100) IS NOT TRUE THEN
    PERFORM raise_error('INVALID_REQUEST', 'idempotency_key must have 1 to 100 characters');
  END IF;
  -- A walk-in sale has no row to lock, and a concurrent retry must wait for the first attempt's result.
  PERFORM pg_advisory_xact_lock(hashtext(store_id), hashtext(idempotency_key));
  SELECT * INTO sale FROM orders
  WHERE channel = 'store' AND orders.store_id = store_id AND orders.idempotency_key = idempotency_key;
  IF sale.request_hash = content_hash THEN
    RETURN get_store_receipt(store_id, sale.number);
  ELSIF FOUND THEN
    PERFORM raise_error(
      'IDEMPOTENCY_KEY_REUSED',
      format('idempotency_key %L belongs to sale %s, which has other lines, points or phone', idempotency_key, sale.number),
      jsonb_build_object('number', sale.number)
    );
  END IF;

  PERFORM validate_store(store_id);
  lines := price_sale_lines(lines);
  sale_subtotal := (SELECT sum(qty * "unitPrice") FROM jsonb_to_recordset(lines) AS line (qty integer, "unitPrice" bigint));
  IF cart_code IS NOT NULL THEN
    cart_key := lock_cart(resolve_cart_code(cart_code));
    -- An online payment confirmed since the cashier opened the cart is no longer pending, but has changed the cart.
    IF cart_version <> (SELECT version FROM carts WHERE owner_key = cart_key) THEN
      PERFORM raise_error('CART_CHANGED', 'the cart has changed since it was opened; check its lines again');
    END IF;
    cart_user_id := find_cart_user(cart_key);
  END IF;
  PERFORM validate_sale_points(points_used, sale_subtotal, cart_user_id);
  sale_user_id := resolve_sale_user(cart_user_id, phone);
  buyer_key := coalesce(cart_key, sale_user_id::text);
  PERFORM expire_competing_orders(buyer_key, lines, override_payment);
  IF (cart_key IS NULL OR cart_version IS NULL) AND override_payment IS NOT TRUE THEN
    PERFORM refuse_recently_paid_lines(buyer_key, lines);
  END IF;

  INSERT INTO orders (
    channel, fulfilment, store_id, idempotency_key, request_hash, subtotal, points_used, owner_key, user_id, guest_phone
  ) VALUES (
    'store', 'pickup', store_id, idempotency_key, content_hash, sale_subtotal, points_used,
    coalesce(sale_user_id::text, cart_key), sale_user_id, CASE WHEN sale_user_id IS NULL THEN phone END
  ) RETURNING * INTO sale;
  PERFORM insert_order_lines(sale.id, lines);
  PERFORM remove_purchased_quantities(cart_key, lines);
  -- The status trigger takes the stock, credits the points and starts the warranties.
  PERFORM advance_order(sale.id, 'picked_up');
  RETURN get_store_receipt(store_id, sale.number);
END $$;

-- The status trigger returns the stock and points, deletes the warranties and creates the refund. Repeating it changes nothing.
CREATE FUNCTION void_store_sale(store_id text, order_number text) RETURNS jsonb
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM limit_idle_transaction();
  UPDATE orders SET status = 'cancelled'
  WHERE number = order_number AND channel = 'store' AND orders.store_id = void_store_sale.store_id;
  RETURN get_store_receipt(store_id, order_number);
END $$;

GRANT EXECUTE ON FUNCTION record_store_sale, void_store_sale TO backoffice;
