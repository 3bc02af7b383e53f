-- JSON would otherwise use the session's time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Returns the Warranty of packages/domain.
CREATE FUNCTION serialize_warranty(warranty warranties, line order_lines) RETURNS json
LANGUAGE sql STABLE RETURN json_build_object(
  'id', (warranty).id::text, 'orderId', (line).order_id, 'productId', (line).product_id,
  'name', json_build_object('mn', (line).name_mn, 'en', (line).name_en), 'imageUrl', (line).image,
  'serial', (warranty).serial, 'qty', (warranty).qty, 'startsAt', (warranty).starts_at, 'endsAt', (warranty).ends_at
);

-- Returns the OrderSummary of packages/domain. PL/pgSQL keeps the plan, which costs more than running it.
CREATE FUNCTION serialize_order(order_row orders) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN json_build_object(
    'id', order_row.id, 'number', order_row.number, 'channel', order_row.channel,
    'createdAt', format_timestamp(order_row.created_at),
    'userId', order_row.user_id, 'guestName', order_row.guest_name, 'guestPhone', order_row.guest_phone,
    'fulfilment', order_row.fulfilment, 'addressSnapshot', order_row.address_snapshot, 'storeId', order_row.store_id,
    'subtotal', order_row.subtotal, 'deliveryFee', order_row.delivery_fee,
    'pointsUsed', order_row.points_used, 'total', order_row.total,
    'status', order_row.status,
    'expiryReason', CASE WHEN order_row.status = 'expired' THEN order_row.expiry_reason END,
    'pointsEarned', CASE WHEN order_row.status = 'cancelled' THEN 0 ELSE order_row.points_earned END,
    'pointsPending', CASE
      WHEN order_row.status IN ('delivered', 'picked_up', 'expired', 'cancelled') THEN 0 ELSE calculate_earned_points(order_row)
    END,
    'lines', ARRAY(
      SELECT json_build_object(
        'productId', product_id, 'name', json_build_object('mn', name_mn, 'en', name_en), 'imageUrl', image,
        'qty', qty, 'unitPrice', unit_price
      )
      FROM order_lines WHERE order_id = order_row.id ORDER BY line_number
    ),
    'store', (
      SELECT json_build_object(
        'name', json_build_object('mn', name_mn, 'en', name_en),
        'address', json_build_object('mn', address_mn, 'en', address_en), 'hours', hours
      )
      FROM stores WHERE id = order_row.store_id
    ),
    'statusHistory', ARRAY(
      SELECT json_build_object('status', status, 'at', format_timestamp(at))
      FROM order_status_history WHERE order_id = order_row.id ORDER BY id
    ),
    'estimatedDeliveryDate', (
      SELECT get_shop_date(at) + order_row.eta_days FROM order_status_history WHERE order_id = order_row.id AND status = 'paid'
    ),
    'invoiceId', (
      SELECT gateway_id FROM invoices WHERE order_id = order_row.id AND gateway_id IS NOT NULL ORDER BY created_at DESC LIMIT 1
    ),
    'warranties', ARRAY(
      SELECT serialize_warranty(warranties, order_lines)
      FROM warranties JOIN order_lines USING (order_id, product_id) WHERE order_id = order_row.id ORDER BY id
    ),
    'refunds', ARRAY(
      SELECT json_build_object('id', id::text, 'amount', amount, 'reason', reason, 'settledAt', format_timestamp(settled_at))
      FROM refunds WHERE order_id = order_row.id ORDER BY id
    )
  );
END $$;
