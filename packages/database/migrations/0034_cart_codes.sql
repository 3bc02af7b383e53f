-- Ten random digits and two ISO 7064 MOD 97-10 check digits: one wrong digit or two swapped digits are never valid.
CREATE TABLE cart_codes (
  code text PRIMARY KEY,
  owner_key text NOT NULL REFERENCES carts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '15 minutes'
);
CREATE INDEX ON cart_codes (owner_key);

-- Returns a code with at least 10 minutes left. An earlier code stays valid, since a sale may be using it.
CREATE FUNCTION issue_cart_code(owner_key text) RETURNS cart_codes
LANGUAGE plpgsql AS $$
#variable_conflict use_column
DECLARE
  cart_key text := lock_cart(issue_cart_code.owner_key);
  issued cart_codes;
  payload bigint;
BEGIN
  -- The code would authorize spending the customer's points.
  IF cart_key <> issue_cart_code.owner_key THEN
    PERFORM raise_error('UNAUTHENTICATED', 'this guest has signed in; use the customer''s token');
  END IF;
  SELECT * INTO issued FROM cart_codes WHERE owner_key = cart_key AND expires_at > now() + interval '10 minutes';
  WHILE issued.code IS NULL LOOP
    -- gen_random_uuid() is the only cryptographic generator without an extension; its first 48 bits are random.
    payload := ('x' || left(replace(gen_random_uuid()::text, '-', ''), 12))::bit(48)::bigint;
    -- No leading zero, which a terminal that reads the code as a number would drop.
    payload := (1000000000 + payload % 9000000000) * 100;
    INSERT INTO cart_codes (code, owner_key) VALUES (payload + 98 - payload % 97, cart_key)
    ON CONFLICT DO NOTHING RETURNING * INTO issued;
  END LOOP;
  RETURN issued;
END $$;

-- Returns the key of the cart that `code` opens, following a merge. Spaces and hyphens are ignored.
CREATE FUNCTION resolve_cart_code(code text) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  digits text := substring(regexp_replace(code, '[\s\u00a0-]', '', 'g') FROM '^[0-9]{12}$');
  cart_key text;
BEGIN
  IF digits::bigint % 97 IS DISTINCT FROM 1 THEN
    PERFORM raise_error('CART_CODE_INVALID', 'code must be the 12 digits on the Cart screen; check for a typing error');
  END IF;
  SELECT get_cart_key(owner_key) INTO cart_key
  FROM cart_codes WHERE cart_codes.code = digits AND expires_at > statement_timestamp();
  IF NOT FOUND THEN
    PERFORM raise_error('CART_CODE_EXPIRED', 'code has expired or was never issued; ask the customer for a new one');
  END IF;
  RETURN cart_key;
END $$;

GRANT EXECUTE ON FUNCTION resolve_cart_code TO backoffice;
