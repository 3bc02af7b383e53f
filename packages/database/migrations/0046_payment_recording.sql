-- SQL cannot call QPay, so this leaves the cancellation as work that any server picks up.
CREATE FUNCTION close_order_invoices(target_order_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE invoices SET
    status = CASE status WHEN 'creating' THEN 'abandoned' WHEN 'open' THEN 'closing' ELSE status END,
    due_at = CASE status WHEN 'open' THEN now() ELSE due_at END,
    payment_options = NULL
  WHERE order_id = target_order_id;
END $$;

-- Returns null after confirming the order, or the reason why the payment must be refunded.
CREATE FUNCTION confirm_order(order_row orders, paid_amount bigint) RETURNS text
LANGUAGE plpgsql AS $$
BEGIN
  IF order_row.status = 'expired' THEN
    RETURN CASE order_row.expiry_reason WHEN 'out_of_stock' THEN 'out_of_stock' ELSE 'order_expired' END;
  ELSIF order_row.status <> 'pending_payment' THEN
    RETURN 'duplicate_payment';
  ELSIF paid_amount <> order_row.total THEN
    RETURN 'amount_mismatch';
  END IF;

  BEGIN
    UPDATE orders SET status = 'paid' WHERE id = order_row.id;
  -- The only error that this transition raises is INSUFFICIENT_STOCK.
  EXCEPTION WHEN SQLSTATE 'AV000' THEN
    UPDATE orders SET status = 'expired', expiry_reason = 'out_of_stock' WHERE id = order_row.id;
    RETURN 'out_of_stock';
  END;

  IF order_row.cart_key IS NOT NULL THEN
    PERFORM remove_purchased_quantities(order_row.cart_key, jsonb_agg(jsonb_build_object('productId', product_id, 'qty', qty)))
    FROM order_lines WHERE order_id = order_row.id;
  END IF;
  RETURN NULL;
END $$;

-- Records a payment that QPay confirmed, once: it either confirms its order or creates a refund.
CREATE FUNCTION record_payment(paid_invoice_id bigint, gateway_payment_id text, paid_amount bigint) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  order_row orders;
  refund_reason text;
BEGIN
  SELECT orders.* INTO STRICT order_row FROM orders JOIN invoices ON order_id = orders.id WHERE invoices.id = paid_invoice_id;
  IF order_row.status = 'pending_payment' AND order_row.cart_key IS NOT NULL THEN
    PERFORM lock_cart(order_row.cart_key);
  END IF;
  SELECT * INTO order_row FROM orders WHERE id = order_row.id FOR NO KEY UPDATE;

  INSERT INTO payments (id, invoice_id, order_id, amount)
  VALUES (gateway_payment_id, paid_invoice_id, order_row.id, paid_amount)
  ON CONFLICT DO NOTHING;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  IF paid_amount >= order_row.total THEN
    UPDATE invoices SET status = 'paid' WHERE id = paid_invoice_id;
  ELSE
    -- QPay may keep an underpaid invoice open; the buyer gets a new one for the whole amount.
    UPDATE invoices SET status = 'closing', due_at = now() WHERE id = paid_invoice_id AND status NOT IN ('cancelled', 'paid');
  END IF;

  refund_reason := confirm_order(order_row, paid_amount);
  IF refund_reason IS NOT NULL THEN
    INSERT INTO refunds (order_id, payment_id, amount, reason)
    VALUES (order_row.id, gateway_payment_id, paid_amount, refund_reason);
  END IF;
END $$;
