CREATE TABLE points_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for an opening balance.
  order_id uuid REFERENCES orders,
  delta bigint NOT NULL CHECK (delta <> 0),
  -- A negative refund takes back the points that a voided store sale earned.
  reason text NOT NULL CHECK (reason IN ('earn', 'spend', 'refund')),
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON points_entries (user_id, at, id);
CREATE UNIQUE INDEX points_entries_once_per_order ON points_entries (order_id, reason, (delta > 0));

CREATE FUNCTION update_points_balance() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users SET points_balance = points_balance + NEW.delta
  WHERE id = NEW.user_id AND points_balance + NEW.delta >= 0;
  IF NOT FOUND THEN
    PERFORM raise_error('INSUFFICIENT_POINTS', format('the points balance is below %s', -NEW.delta));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_balance AFTER INSERT ON points_entries FOR EACH ROW EXECUTE FUNCTION update_points_balance();

CREATE FUNCTION calculate_earned_points(order_row orders) RETURNS bigint
LANGUAGE sql IMMUTABLE RETURN CASE WHEN (order_row).user_id IS NULL THEN 0 ELSE (order_row).total / 100 END;

CREATE FUNCTION insert_points_entry(order_row orders, delta bigint, reason text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF delta <> 0 AND order_row.user_id IS NOT NULL THEN
    INSERT INTO points_entries (user_id, order_id, delta, reason) VALUES (order_row.user_id, order_row.id, delta, reason);
  END IF;
END $$;

GRANT SELECT ON points_entries TO backoffice;
