CREATE FUNCTION delete_user_cart() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM carts WHERE owner_key = OLD.id::text;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_cart AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION delete_user_cart();

-- Commits after each step, so that no row stays locked while the next table is scanned.
CREATE PROCEDURE delete_expired_cart_data()
LANGUAGE plpgsql AS $$
DECLARE
  -- Longer than an unused session's 365 days, so a phone can replay its queue for as long as its token is valid.
  replay_cutoff timestamptz := now() - interval '400 days';
BEGIN
  DELETE FROM cart_codes WHERE expires_at < now();
  COMMIT;
  DELETE FROM cart_operations WHERE created_at < replay_cutoff;
  COMMIT;
  DELETE FROM cart_entries WHERE qty = 0 AND updated_at < replay_cutoff;
  COMMIT;
  -- A guest's cart is unreachable once its session has ended.
  DELETE FROM carts
  WHERE updated_at < now() - interval '30 days'
    AND NOT EXISTS (SELECT FROM sessions WHERE sessions.owner_key = carts.owner_key)
    AND NOT EXISTS (SELECT FROM users WHERE users.id::text = carts.owner_key);
END $$;
