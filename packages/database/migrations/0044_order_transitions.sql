CREATE FUNCTION list_fulfilment_statuses(fulfilment text) RETURNS text[]
LANGUAGE sql IMMUTABLE RETURN CASE fulfilment
  WHEN 'delivery' THEN ARRAY['pending_payment', 'paid', 'processing', 'shipped', 'delivered']
  ELSE ARRAY['pending_payment', 'paid', 'processing', 'ready_for_pickup', 'picked_up']
END;

CREATE FUNCTION list_next_statuses(order_row orders) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  statuses text[] := list_fulfilment_statuses(order_row.fulfilment);
BEGIN
  RETURN array_remove(ARRAY[
    statuses[array_position(statuses, order_row.status) + 1],
    CASE
      WHEN order_row.status = 'pending_payment' THEN 'expired'
      WHEN order_row.status IN ('paid', 'processing') THEN 'cancelled'
      -- A store sale completes in one transaction, so voiding it is the only way to correct it.
      WHEN order_row.status = 'picked_up' AND order_row.channel = 'store' THEN 'cancelled'
    END
  ], NULL);
END $$;

CREATE FUNCTION validate_new_order() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status <> 'pending_payment' THEN
    PERFORM raise_error('ILLEGAL_STATUS_TRANSITION', format('an order starts as pending_payment, not %s', NEW.status));
  END IF;
  IF NEW.points_used > 0 AND NEW.user_id IS NULL THEN
    PERFORM raise_error('INSUFFICIENT_POINTS', 'points_used requires a user_id');
  END IF;
  NEW.owner_key := coalesce(NEW.owner_key, NEW.user_id::text);
  RETURN NEW;
END $$;
CREATE TRIGGER validate_insert BEFORE INSERT ON orders FOR EACH ROW EXECUTE FUNCTION validate_new_order();

CREATE FUNCTION validate_status_transition() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  allowed_statuses text[] := list_next_statuses(OLD);
BEGIN
  IF NEW.status <> ALL (allowed_statuses) THEN
    PERFORM raise_error(
      'ILLEGAL_STATUS_TRANSITION',
      format(
        'order %s cannot change from %s to %s; allowed: %s',
        OLD.number, OLD.status, NEW.status, coalesce(nullif(array_to_string(allowed_statuses, ', '), ''), 'none')
      ),
      jsonb_build_object('from', OLD.status, 'to', NEW.status, 'allowed', allowed_statuses)
    );
  END IF;
  NEW.expiry_reason := CASE WHEN NEW.status = 'expired' THEN coalesce(NEW.expiry_reason, 'timeout') END;
  IF NEW.status IN ('delivered', 'picked_up') THEN
    NEW.points_earned := calculate_earned_points(OLD);
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER validate_transition BEFORE UPDATE OF status ON orders FOR EACH ROW
WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION validate_status_transition();

CREATE FUNCTION refuse_unverified_payment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM raise_error(
    'ILLEGAL_STATUS_TRANSITION',
    format('order %s changes from pending_payment to paid only when QPay confirms its payment', OLD.number)
  );
  RETURN NULL;
END $$;
-- The condition runs as the writer, so it holds for staff and not for the server or a POS sale function.
CREATE TRIGGER validate_payment BEFORE UPDATE OF status ON orders FOR EACH ROW
WHEN (OLD.status = 'pending_payment' AND NEW.status = 'paid' AND NOT has_table_privilege('payments'::regclass, 'INSERT'))
EXECUTE FUNCTION refuse_unverified_payment();

-- Moves an order through every status up to final_status.
CREATE FUNCTION advance_order(target_order_id uuid, final_status text) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  statuses text[];
  next_status text;
BEGIN
  SELECT path[array_position(path, status) + 1 : array_position(path, final_status) - 1] INTO statuses
  FROM orders, list_fulfilment_statuses(fulfilment) AS path WHERE id = target_order_id;
  FOREACH next_status IN ARRAY statuses || final_status LOOP
    UPDATE orders SET status = next_status WHERE id = target_order_id;
  END LOOP;
END $$;
