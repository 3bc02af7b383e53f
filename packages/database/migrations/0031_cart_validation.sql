CREATE FUNCTION is_json_integer(value jsonb, min_value bigint, max_value bigint) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN jsonb_typeof(value) = 'number' THEN value::numeric BETWEEN min_value AND max_value AND value::numeric % 1 = 0
  ELSE false
END;

CREATE FUNCTION is_json_key(value jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN (jsonb_typeof(value) = 'string' AND length(value #>> '{}') BETWEEN 1 AND 100) IS TRUE;

-- The rules of cartOperationSchema (packages/domain), for callers that do not pass through the API.
CREATE FUNCTION validate_cart_operations(channel text, operations jsonb) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  operation jsonb;
  violation text;
BEGIN
  IF (channel IN ('app', 'web', 'store')) IS NOT TRUE THEN
    PERFORM raise_error('INVALID_REQUEST', 'channel must be app, web or store');
  ELSIF jsonb_typeof(operations) IS DISTINCT FROM 'array' THEN
    PERFORM raise_error('INVALID_REQUEST', 'operations must be a JSON array');
  ELSIF jsonb_array_length(operations) > max_cart_operations() THEN
    PERFORM raise_error('INVALID_REQUEST', format('operations must have at most %s elements', max_cart_operations()));
  END IF;

  FOR operation_index IN 0 .. jsonb_array_length(operations) - 1 LOOP
    operation := operations -> operation_index;
    violation := CASE
      WHEN jsonb_typeof(operation) <> 'object' THEN ' must be an object'
      WHEN (operation ->> 'id' ~* '^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$') IS NOT TRUE THEN '.id must be a UUID'
      WHEN (operation ->> 'type' IN ('add', 'set', 'remove')) IS NOT TRUE THEN '.type must be add, set or remove'
      WHEN NOT is_json_key(operation -> 'productId') THEN '.productId must be a string of 1 to 100 characters'
      WHEN operation ->> 'type' = 'add'
        AND (NOT is_json_integer(operation -> 'qty', -max_line_qty(), max_line_qty()) OR operation -> 'qty' = '0')
        THEN format('.qty must be a non-zero integer from -%1$s to %1$s', max_line_qty())
      WHEN operation ->> 'type' = 'set' AND NOT is_json_integer(operation -> 'qty', 0, max_line_qty())
        THEN format('.qty must be an integer from 0 to %s', max_line_qty())
      WHEN operation ->> 'clientId' IS NOT NULL AND NOT is_json_key(operation -> 'clientId')
        THEN '.clientId must be a string of 1 to 100 characters'
      WHEN operation ->> 'baseVersion' IS NOT NULL AND NOT is_json_integer(operation -> 'baseVersion', 0, 9007199254740991)
        THEN '.baseVersion must be a non-negative integer'
    END;
    IF violation IS NOT NULL THEN
      PERFORM raise_error('INVALID_REQUEST', format('operations[%s]%s', operation_index, violation));
    END IF;
  END LOOP;
END $$;
