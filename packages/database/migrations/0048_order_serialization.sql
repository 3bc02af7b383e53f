-- JSON would otherwise use the session's time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Returns the Warranty of packages/domain.
CREATE FUNCTION serialize_warranty(target warranties, line order_lines) RETURNS json
LANGUAGE sql STABLE RETURN json_build_object(
  'id', (target).id::text, 'orderId', (line).order_id, 'productId', (line).product_id,
  'name', json_build_object('mn', (line).name_mn, 'en', (line).name_en), 'imageUrl', (line).image,
  'serial', (target).serial, 'qty', (target).qty, 'startsAt', (target).starts_at, 'endsAt', (target).ends_at
);

-- Returns the OrderSummary of packages/domain. PL/pgSQL keeps the plan, which costs more than running it.
CREATE FUNCTION serialize_order(target orders) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN json_build_object(
    'id', target.id, 'number', target.number, 'channel', target.channel, 'createdAt', format_timestamp(target.created_at),
    'userId', target.user_id, 'guestName', target.guest_name, 'guestPhone', target.guest_phone,
    'fulfilment', target.fulfilment, 'addressSnapshot', target.address_snapshot, 'storeId', target.store_id,
    'subtotal', target.subtotal, 'deliveryFee', target.delivery_fee, 'pointsUsed', target.points_used, 'total', target.total,
    'status', target.status,
    'expiryReason', CASE WHEN target.status = 'expired' THEN target.expiry_reason END,
    'pointsEarned', CASE WHEN target.status = 'cancelled' THEN 0 ELSE target.points_earned END,
    'pointsPending', CASE
      WHEN target.status IN ('delivered', 'picked_up', 'expired', 'cancelled') THEN 0 ELSE calculate_earned_points(target)
    END,
    'lines', ARRAY(
      SELECT json_build_object(
        'productId', product_id, 'name', json_build_object('mn', name_mn, 'en', name_en), 'imageUrl', image,
        'qty', qty, 'unitPrice', unit_price
      )
      FROM order_lines WHERE order_id = target.id ORDER BY line_number
    ),
    'store', (
      SELECT json_build_object(
        'name', json_build_object('mn', name_mn, 'en', name_en),
        'address', json_build_object('mn', address_mn, 'en', address_en), 'hours', hours
      )
      FROM stores WHERE id = target.store_id
    ),
    'statusHistory', ARRAY(
      SELECT json_build_object('status', status, 'at', format_timestamp(at))
      FROM order_status_history WHERE order_id = target.id ORDER BY id
    ),
    'estimatedDeliveryDate', (
      SELECT get_shop_date(at) + target.eta_days FROM order_status_history WHERE order_id = target.id AND status = 'paid'
    ),
    'invoiceId', (
      SELECT gateway_id FROM invoices WHERE order_id = target.id AND gateway_id IS NOT NULL ORDER BY created_at DESC LIMIT 1
    ),
    'warranties', ARRAY(
      SELECT serialize_warranty(warranties, order_lines)
      FROM warranties JOIN order_lines USING (order_id, product_id) WHERE order_id = target.id ORDER BY id
    ),
    'refunds', ARRAY(
      SELECT json_build_object('id', id::text, 'amount', amount, 'reason', reason, 'settledAt', format_timestamp(settled_at))
      FROM refunds WHERE order_id = target.id ORDER BY id
    )
  );
END $$;
