-- One row per serial number, and one for the remaining units of a line.
CREATE TABLE warranties (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL,
  product_id catalog_key NOT NULL,
  serial text,
  qty integer NOT NULL CHECK (qty > 0),
  starts_at date NOT NULL,
  -- The last covered day; equal to starts_at for a product without a warranty.
  ends_at date NOT NULL CHECK (ends_at >= starts_at),
  FOREIGN KEY (order_id, product_id) REFERENCES order_lines ON DELETE CASCADE
);
CREATE INDEX ON warranties (order_id, product_id);

-- Adding months clamps to the end of a shorter month: 31 January plus one month is 28 February.
CREATE FUNCTION start_warranties(target_order_id uuid, handed_over_at timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  start_date date := get_shop_date(handed_over_at);
BEGIN
  INSERT INTO warranties (order_id, product_id, serial, qty, starts_at, ends_at)
  SELECT order_id, product_id, unit.serial, unit.qty, start_date, start_date + make_interval(months => warranty_months)
  FROM order_lines,
    LATERAL (SELECT unnest(serials), 1 UNION ALL SELECT NULL, qty - cardinality(serials)) AS unit (serial, qty)
  WHERE order_id = target_order_id AND unit.qty > 0
  ORDER BY line_number, unit.serial;
END $$;

GRANT SELECT, UPDATE (serial) ON warranties TO backoffice;
