CREATE FUNCTION notify_order_changed(order_row orders) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  -- PostgreSQL delivers identical notifications of one transaction once.
  PERFORM notify_owner(
    recipient_key,
    jsonb_build_object('type', 'order_changed', 'orderId', order_row.id, 'number', order_row.number, 'status', order_row.status)
  )
  FROM unnest(ARRAY[order_row.owner_key, order_row.cart_key]) AS recipient_key
  WHERE recipient_key IS NOT NULL;
END $$;

-- Adds each line's quantity, times the given factor, to the physical and the reserved count.
CREATE FUNCTION adjust_order_stock(order_row orders, qty_factor integer, reserved_factor integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stock SET
    -- Staff may have counted the shelf after the units left it.
    qty = greatest(stock.qty + qty_factor * order_lines.qty, 0),
    reserved_qty = reserved_qty + reserved_factor * order_lines.qty
  FROM order_lines
  WHERE order_id = order_row.id AND stock.product_id = order_lines.product_id AND location_id = order_row.location_id;
END $$;

CREATE FUNCTION reserve_order_stock(order_row orders) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  shortages jsonb;
BEGIN
  SELECT jsonb_agg(jsonb_build_object('productId', product_id, 'availableQty', available_qty)) INTO shortages
  FROM order_shortages WHERE order_id = order_row.id;
  IF shortages IS NOT NULL THEN
    PERFORM raise_error(
      'INSUFFICIENT_STOCK',
      format('location %s cannot supply %s', order_row.location_id, shortages),
      jsonb_build_object('lines', shortages)
    );
  END IF;
  PERFORM adjust_order_stock(order_row, qty_factor => 0, reserved_factor => 1);
END $$;

CREATE FUNCTION reverse_paid_order(order_row orders) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  recovered_points bigint;
BEGIN
  IF EXISTS (SELECT FROM order_status_history WHERE order_id = order_row.id AND status = 'picked_up') THEN
    PERFORM adjust_order_stock(order_row, qty_factor => 1, reserved_factor => 0);
    DELETE FROM warranties WHERE order_id = order_row.id;
  ELSE
    PERFORM adjust_order_stock(order_row, qty_factor => 0, reserved_factor => -1);
  END IF;

  PERFORM insert_points_entry(order_row, order_row.points_used, 'refund');
  recovered_points := least(order_row.points_earned, (SELECT points_balance FROM users WHERE id = order_row.user_id));
  PERFORM insert_points_entry(order_row, -recovered_points, 'refund');

  -- Earned points that the buyer has already spent are deducted from the money instead.
  INSERT INTO refunds (order_id, amount, reason, payment_id) VALUES (
    order_row.id, order_row.total - (order_row.points_earned - recovered_points), 'order_cancelled',
    (SELECT id FROM payments WHERE order_id = order_row.id AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id))
  );
END $$;

-- Everything that follows from an order entering its current status.
CREATE FUNCTION apply_order_status(order_row orders) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO order_status_history (order_id, status) VALUES (order_row.id, order_row.status);

  CASE order_row.status
    WHEN 'pending_payment' THEN PERFORM insert_points_entry(order_row, -order_row.points_used, 'spend');
    WHEN 'paid' THEN PERFORM reserve_order_stock(order_row);
    WHEN 'shipped', 'picked_up' THEN PERFORM adjust_order_stock(order_row, qty_factor => -1, reserved_factor => -1);
    WHEN 'expired' THEN PERFORM insert_points_entry(order_row, order_row.points_used, 'refund');
    WHEN 'cancelled' THEN PERFORM reverse_paid_order(order_row);
    ELSE NULL;
  END CASE;

  IF order_row.status IN ('paid', 'expired') THEN
    PERFORM close_order_invoices(order_row.id);
  ELSIF order_row.status IN ('delivered', 'picked_up') THEN
    PERFORM insert_points_entry(order_row, order_row.points_earned, 'earn');
    PERFORM start_warranties(order_row.id, now());
  END IF;

  -- The buyer of a store sale never sees its intermediate statuses.
  IF order_row.channel = 'online' OR order_row.status IN ('picked_up', 'cancelled') THEN
    PERFORM notify_order_changed(order_row);
  END IF;
END $$;

-- A statement trigger, so that an UPDATE of many orders also locks users, then stock, each by key.
CREATE FUNCTION apply_status_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed_ids uuid[];
  changed_id uuid;
BEGIN
  IF TG_OP = 'INSERT' THEN
    changed_ids := ARRAY(SELECT id FROM new_rows);
  ELSE
    changed_ids := ARRAY(SELECT id FROM (SELECT id, status FROM new_rows EXCEPT SELECT id, status FROM old_rows) AS changed);
  END IF;

  PERFORM FROM users
  WHERE id = ANY (ARRAY(SELECT user_id FROM orders WHERE id = ANY (changed_ids)))
  ORDER BY id FOR NO KEY UPDATE;

  PERFORM FROM orders
  JOIN order_lines ON order_lines.order_id = orders.id
  JOIN stock ON stock.product_id = order_lines.product_id AND stock.location_id = orders.location_id
  WHERE orders.id = ANY (changed_ids) AND status NOT IN ('pending_payment', 'expired', 'processing', 'ready_for_pickup', 'delivered')
  ORDER BY stock.product_id, stock.location_id FOR NO KEY UPDATE OF stock;

  FOREACH changed_id IN ARRAY changed_ids LOOP
    PERFORM apply_order_status(orders) FROM orders WHERE id = changed_id;
  END LOOP;
  RETURN NULL;
END $$;
CREATE TRIGGER apply_initial_status AFTER INSERT ON orders
REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION apply_status_changes();
CREATE TRIGGER apply_status AFTER UPDATE ON orders
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION apply_status_changes();

CREATE FUNCTION notify_refund_changed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM notify_order_changed(orders) FROM orders WHERE id = NEW.order_id;
  RETURN NULL;
END $$;
CREATE TRIGGER notify_owner AFTER INSERT OR UPDATE ON refunds FOR EACH ROW EXECUTE FUNCTION notify_refund_changed();
