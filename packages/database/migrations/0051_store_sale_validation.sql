-- The rule of parsePhone (packages/domain), for callers that do not pass through the API.
CREATE FUNCTION parse_customer_phone(customer_phone text) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  separator_pattern text := '[\s\u00a0\u2000-\u2015\u202a-\u202f\u2066-\u2069().-]';
  compact_phone text := nullif(regexp_replace(customer_phone, separator_pattern, '', 'g'), '');
  digits text := substring(compact_phone FROM '^(?:\+976|00976|976|0)?([5-9][0-9]{7})$');
BEGIN
  IF compact_phone IS NOT NULL AND digits IS NULL THEN
    PERFORM raise_error('INVALID_REQUEST', 'customer_phone must be 8 digits starting with 5-9, optionally after +976');
  END IF;
  RETURN '+976' || digits;
END $$;

-- Returns null for a well-formed sale line.
CREATE FUNCTION describe_sale_line_violation(line jsonb) RETURNS text
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN CASE
    WHEN jsonb_typeof(line) <> 'object' THEN ' must be an object'
    -- A misspelled unitPrice would otherwise record the catalog price.
    WHEN line - ARRAY['productId', 'qty', 'unitPrice', 'serials'] <> '{}'
      THEN ' may have only productId, qty, unitPrice and serials'
    WHEN NOT is_json_key(line -> 'productId') THEN '.productId must be a string of 1 to 100 characters'
    WHEN NOT is_json_integer(line -> 'qty', 1, max_line_qty()) THEN format('.qty must be an integer from 1 to %s', max_line_qty())
    WHEN line ? 'unitPrice' AND NOT is_json_integer(line -> 'unitPrice', 0, 10000000000)
      THEN '.unitPrice must be an integer from 0 to 10000000000'
    WHEN NOT line ? 'serials' THEN NULL
    WHEN jsonb_typeof(line -> 'serials') <> 'array' THEN '.serials must be an array'
    WHEN jsonb_array_length(line -> 'serials') > (line -> 'qty')::integer THEN '.serials must have at most qty elements'
    WHEN jsonb_array_length(line -> 'serials') <> (
      SELECT count(DISTINCT serial) FROM jsonb_array_elements(line -> 'serials') AS serial WHERE is_json_key(serial)
    ) THEN '.serials must be distinct strings of 1 to 100 characters'
  END;
END $$;

-- Validates the lines of a sale, and returns them with the catalog price wherever unitPrice is absent.
CREATE FUNCTION price_sale_lines(lines jsonb) RETURNS jsonb
LANGUAGE plpgsql STABLE AS $$
DECLARE
  line jsonb;
  violation text;
  product record;
  product_ids text[] := '{}';
  priced_lines jsonb[] := '{}';
BEGIN
  IF jsonb_typeof(lines) IS DISTINCT FROM 'array' THEN
    PERFORM raise_error('INVALID_REQUEST', 'lines must be a JSON array');
  ELSIF jsonb_array_length(lines) NOT BETWEEN 1 AND max_cart_lines() THEN
    PERFORM raise_error('INVALID_REQUEST', format('lines must have 1 to %s elements', max_cart_lines()));
  END IF;

  FOR line_index IN 0 .. jsonb_array_length(lines) - 1 LOOP
    line := jsonb_strip_nulls(lines -> line_index);
    violation := coalesce(
      describe_sale_line_violation(line),
      CASE WHEN line ->> 'productId' = ANY (product_ids) THEN '.productId repeats an earlier line' END
    );
    IF violation IS NOT NULL THEN
      PERFORM raise_error('INVALID_REQUEST', format('lines[%s]%s', line_index, violation));
    END IF;

    SELECT id, price, active INTO product FROM products WHERE id = line ->> 'productId';
    -- A sale that is sent late, or recorded again after a void, may have a product that has since been deactivated.
    IF NOT FOUND OR NOT (product.active OR line ? 'unitPrice') THEN
      PERFORM raise_error(
        CASE WHEN FOUND THEN 'PRODUCT_UNAVAILABLE' ELSE 'PRODUCT_NOT_FOUND' END,
        format('lines[%s].productId %L is not an active product', line_index, line ->> 'productId'),
        jsonb_build_object('productId', line -> 'productId')
      );
    END IF;
    product_ids := array_append(product_ids, line ->> 'productId');
    priced_lines := array_append(priced_lines, line || jsonb_build_object(
      'qty', (line -> 'qty')::integer, 'unitPrice', coalesce((line -> 'unitPrice')::bigint, product.price)
    ));
  END LOOP;
  RETURN to_jsonb(priced_lines);
END $$;

-- Anyone can say a phone number, so only the cart code of a signed-in customer authorizes spending points.
CREATE FUNCTION validate_sale_points(points_used bigint, subtotal bigint, cart_user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  max_points bigint := calculate_max_points(subtotal);
BEGIN
  IF (points_used >= 0) IS NOT TRUE THEN
    PERFORM raise_error('INVALID_REQUEST', 'points_used must be a non-negative integer');
  ELSIF points_used > 0 AND cart_user_id IS NULL THEN
    PERFORM raise_error('CART_CODE_REQUIRED', 'points_used requires the cart_code of a signed-in customer');
  ELSIF points_used > max_points THEN
    PERFORM raise_error(
      'POINTS_LIMIT_EXCEEDED',
      format('points_used must be at most %s, half of the subtotal', max_points),
      jsonb_build_object('maxPoints', max_points)
    );
  END IF;
END $$;

-- Returns the account that a sale belongs to, or null.
CREATE FUNCTION resolve_sale_user(cart_user_id uuid, customer_phone text) RETURNS uuid
LANGUAGE plpgsql STABLE AS $$
DECLARE
  phone_user_id uuid := (SELECT id FROM users WHERE phone = customer_phone);
BEGIN
  IF cart_user_id IS NOT NULL AND customer_phone IS NOT NULL AND phone_user_id IS DISTINCT FROM cart_user_id THEN
    PERFORM raise_error('INVALID_REQUEST', 'customer_phone is not the number of the account that cart_code opens');
  END IF;
  RETURN coalesce(cart_user_id, phone_user_id);
END $$;
