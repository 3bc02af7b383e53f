-- Runs at sign-in, after merge_carts has locked both carts.
CREATE FUNCTION transfer_guest_orders(guest_key text, user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  account users;
  -- Newest first.
  pending_ids uuid[];
BEGIN
  SELECT * INTO STRICT account FROM users WHERE id = user_id;
  pending_ids := ARRAY(
    SELECT id FROM orders
    WHERE cart_key IN (guest_key, account.id::text) AND status = 'pending_payment' AND expiry_reason IS NULL
    ORDER BY created_at DESC
  );
  PERFORM FROM orders WHERE owner_key = guest_key OR id = ANY (pending_ids) ORDER BY id FOR NO KEY UPDATE;

  -- The merged cart keeps the newer order. The other may already be paid, so it gets its last payment check.
  UPDATE orders SET expiry_reason = 'replaced', expires_at = now() WHERE id = pending_ids[2] AND status = 'pending_payment';
  UPDATE orders SET cart_key = account.id WHERE id = ANY (pending_ids);

  -- A store sale may have no phone number, and order lookup could not find it once the guest token expires.
  -- It gets the account's number, like every other purchase that the customer made as a guest.
  UPDATE orders SET owner_key = account.id, user_id = account.id, guest_phone = account.phone
  WHERE owner_key = guest_key AND (guest_phone = account.phone OR (channel = 'store' AND guest_phone IS NULL));
END $$;

-- Runs before the user is deleted. Amounts, lines and the province stay for accounting.
CREATE FUNCTION anonymize_user_orders(user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  user_key text := user_id;
BEGIN
  UPDATE orders SET
    owner_key = NULL, cart_key = NULL, user_id = NULL, guest_name = NULL, guest_phone = NULL, request_hash = NULL,
    address_snapshot = address_snapshot || '{"district": "", "khoroo": "", "detail": "", "phone": ""}'
  WHERE owner_key = user_key;
END $$;
