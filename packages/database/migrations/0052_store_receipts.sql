CREATE INDEX ON orders (store_id, created_at) WHERE store_id IS NOT NULL;

CREATE VIEW store_sales AS
SELECT
  store_id, number, idempotency_key, subtotal, points_used, total, points_earned,
  status = 'cancelled' AS is_voided, created_at
FROM orders WHERE channel = 'store';

-- It names no customer and no balance, because a phone number alone can produce a receipt.
CREATE FUNCTION get_store_receipt(store_id text, order_number text) RETURNS jsonb
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  sale orders;
BEGIN
  SELECT * INTO sale FROM orders
  WHERE number = order_number AND channel = 'store' AND orders.store_id = get_store_receipt.store_id;
  IF NOT FOUND THEN
    PERFORM raise_error('SALE_NOT_FOUND', format('store %L has no sale with order_number %L', store_id, order_number));
  END IF;

  RETURN jsonb_build_object(
    'number', sale.number, 'createdAt', sale.created_at, 'isVoided', sale.status = 'cancelled',
    'lines', ARRAY(
      SELECT jsonb_build_object(
        'productId', product_id, 'name', jsonb_build_object('mn', name_mn, 'en', name_en),
        'qty', qty, 'unitPrice', unit_price, 'serials', serials,
        'warrantyEndsAt', (
          SELECT max(ends_at) FROM warranties
          WHERE order_id = sale.id AND product_id = order_lines.product_id AND ends_at > starts_at
        )
      )
      FROM order_lines WHERE order_id = sale.id ORDER BY line_number
    ),
    'subtotal', sale.subtotal, 'pointsUsed', sale.points_used, 'total', sale.total,
    'hasAccount', sale.user_id IS NOT NULL, 'pointsEarned', sale.points_earned,
    'refund', (
      SELECT jsonb_build_object('id', id, 'amount', amount, 'unrecoveredPoints', sale.total - amount, 'settledAt', settled_at)
      FROM refunds WHERE order_id = sale.id
    )
  );
END $$;

GRANT SELECT ON store_sales TO backoffice;
GRANT EXECUTE ON FUNCTION get_store_receipt TO backoffice;
