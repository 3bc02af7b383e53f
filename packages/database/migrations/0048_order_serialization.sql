-- JSON would otherwise use the session's time zone.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Returns the Warranty of packages/domain.
CREATE FUNCTION serialize_warranty(target warranties) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT jsonb_build_object(
      'id', target.id::text, 'orderId', order_id, 'productId', product_id,
      'name', jsonb_build_object('mn', name_mn, 'en', name_en), 'imageUrl', image,
      'serial', target.serial, 'qty', target.qty, 'startsAt', target.starts_at, 'endsAt', target.ends_at
    )
    FROM order_lines WHERE order_id = target.order_id AND product_id = target.product_id
  );
END $$;

-- Returns the OrderSummary of packages/domain. PL/pgSQL keeps the plan, which costs more than running it.
CREATE FUNCTION serialize_order(target orders) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN jsonb_build_object(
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
      SELECT jsonb_build_object(
        'productId', product_id, 'name', jsonb_build_object('mn', name_mn, 'en', name_en), 'imageUrl', image,
        'qty', qty, 'unitPrice', unit_price
      )
      FROM order_lines WHERE order_id = target.id ORDER BY line_number
    ),
    'store', (
      SELECT jsonb_build_object(
        'name', jsonb_build_object('mn', name_mn, 'en', name_en),
        'address', jsonb_build_object('mn', address_mn, 'en', address_en), 'hours', hours
      )
      FROM stores WHERE id = target.store_id
    ),
    'statusHistory', ARRAY(
      SELECT jsonb_build_object('status', status, 'at', format_timestamp(at))
      FROM order_status_history WHERE order_id = target.id ORDER BY id
    ),
    'estimatedDeliveryDate', (
      SELECT get_shop_date(at) + target.eta_days FROM order_status_history WHERE order_id = target.id AND status = 'paid'
    ),
    'invoiceId', (
      SELECT gateway_id FROM invoices WHERE order_id = target.id AND gateway_id IS NOT NULL ORDER BY created_at DESC LIMIT 1
    ),
    'warranties', ARRAY(SELECT serialize_warranty(warranties) FROM warranties WHERE order_id = target.id ORDER BY id),
    'refunds', ARRAY(
      SELECT jsonb_build_object('id', id::text, 'amount', amount, 'reason', reason, 'settledAt', format_timestamp(settled_at))
      FROM refunds WHERE order_id = target.id ORDER BY id
    )
  );
END $$;
