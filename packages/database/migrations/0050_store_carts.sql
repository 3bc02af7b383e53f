-- What a POS terminal can sell at each store.
CREATE VIEW store_products AS
SELECT
  stores.id AS store_id, products.id AS product_id, products.name_mn, products.name_en, price, warranty_months,
  images[1] AS image_url, coalesce(available_stock.qty, 0) AS available_qty
FROM stores
CROSS JOIN products
LEFT JOIN available_stock ON available_stock.product_id = products.id AND location_id = stores.id
WHERE stores.active AND products.active;

-- A terminal that loses its connection inside a transaction would otherwise hold its cart and stock locks for hours.
CREATE FUNCTION limit_idle_transaction() RETURNS text
LANGUAGE sql RETURN set_config('idle_in_transaction_session_timeout', '8s', true);

CREATE FUNCTION validate_store(store_id text) RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM stores WHERE id = store_id AND active) THEN
    PERFORM raise_error('STORE_NOT_FOUND', format('store_id %L is not an active store', store_id));
  END IF;
END $$;

-- Null for a guest. The key is cast, rather than users.id, so that the primary key index applies.
CREATE FUNCTION find_cart_user(cart_key text) RETURNS uuid
LANGUAGE sql STABLE
RETURN (SELECT id FROM users WHERE id = substring(cart_key FROM '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$')::uuid);

-- The cart's online orders that the customer can still pay, or may just have paid.
CREATE FUNCTION list_pending_orders(cart_key text) RETURNS jsonb
LANGUAGE sql STABLE AS $$
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'number', number, 'total', total, 'pointsUsed', points_used, 'expiresAt', expires_at,
    'productIds', ARRAY(SELECT product_id FROM order_lines WHERE order_id = orders.id ORDER BY line_number)
  ) ORDER BY created_at), '[]')
  FROM orders WHERE orders.cart_key = list_pending_orders.cart_key AND status = 'pending_payment'
$$;

-- Returns the cart that cart_code opens, with what the cashier needs to sell it.
CREATE FUNCTION open_store_cart(store_id text, cart_code text) RETURNS jsonb
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  cart_key text := resolve_cart_code(cart_code);
  cart jsonb := get_cart(cart_key);
BEGIN
  PERFORM validate_store(store_id);
  RETURN jsonb_build_object(
    'version', cart -> 'version',
    'subtotal', cart -> 'subtotal',
    'lines', ARRAY(
      SELECT line - 'stock' - 'sortOrder' || jsonb_build_object('availableQty', coalesce(line -> 'stock' -> store_id, '0'))
      FROM jsonb_array_elements(cart -> 'lines') AS line
    ),
    'customer', (
      SELECT jsonb_build_object('displayName', display_name, 'pointsBalance', points_balance)
      FROM users WHERE id = find_cart_user(cart_key)
    ),
    'pendingOrders', list_pending_orders(cart_key)
  );
END $$;

CREATE FUNCTION edit_store_cart(store_id text, cart_code text, operations jsonb) RETURNS jsonb
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  result json := apply_cart_operations(resolve_cart_code(cart_code), 'store', operations);
BEGIN
  PERFORM limit_idle_transaction();
  RETURN jsonb_build_object('cart', open_store_cart(store_id, cart_code), 'operationResults', result -> 'operationResults');
END $$;

GRANT SELECT ON store_products TO backoffice;
GRANT EXECUTE ON FUNCTION open_store_cart, edit_store_cart TO backoffice;
