-- Removes a user's personal data. Orders stay, anonymised; every other table cascades from users.
CREATE FUNCTION delete_account(user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  user_key text := user_id;
  user_phone text;
BEGIN
  -- A sign-in locks its code before the cart, so this does too.
  SELECT phone INTO user_phone FROM users WHERE id = user_id;
  DELETE FROM sign_in_codes WHERE phone = user_phone;

  -- These locks keep a checkout or a payment from opening an order after the check.
  PERFORM lock_cart(user_key);
  PERFORM FROM orders WHERE owner_key = user_key ORDER BY id FOR NO KEY UPDATE;
  -- Staff need the customer's contact details to hand over an order or to pay a refund, which a due invoice may yet create.
  IF EXISTS (SELECT FROM orders WHERE cart_key = user_key AND status = 'pending_payment') OR EXISTS (
    SELECT FROM orders
    WHERE owner_key = user_key AND (
      status IN ('pending_payment', 'paid', 'processing', 'shipped', 'ready_for_pickup')
      OR EXISTS (SELECT FROM refunds WHERE order_id = orders.id AND settled_at IS NULL)
      OR EXISTS (SELECT FROM invoices WHERE order_id = orders.id AND due_at IS NOT NULL)
    )
  ) THEN
    PERFORM raise_error('ACCOUNT_HAS_OPEN_ORDERS', 'the user has an open order, an unreconciled invoice or an unsettled refund');
  END IF;

  PERFORM anonymize_user_orders(user_id);
  DELETE FROM users WHERE id = user_id;
END $$;
