-- Roles are cluster-wide, so another database may be creating this one at the same moment.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'backoffice') THEN
    CREATE ROLE backoffice NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

-- Staff may call only the functions that a migration grants to them.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
GRANT USAGE ON SCHEMA public TO backoffice;

-- Publishes changed ids on a topic as JSON arrays, or the JSON null ("reload") for a bulk change.
CREATE FUNCTION notify_change(topic text, ids text[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF ids IS NULL OR cardinality(ids) > 2000 THEN
    PERFORM pg_notify(topic, 'null');
    RETURN;
  END IF;
  -- A payload must stay under 8,000 bytes.
  PERFORM pg_notify(topic, json_agg(id)::text)
  FROM (
    SELECT id, sum(octet_length(to_json(id)::text) + 2) OVER (ROWS UNBOUNDED PRECEDING) / 7000 AS chunk_index
    FROM unnest(ids) AS id
  ) AS chunks
  GROUP BY chunk_index;
END $$;

-- Sends a ServerEvent (packages/domain) to the open sockets of one user or guest, on every replica.
CREATE FUNCTION notify_owner(owner_key text, event jsonb) RETURNS void
LANGUAGE sql AS $$
  SELECT pg_notify('owner_events', jsonb_build_object('ownerKey', owner_key, 'event', event)::text)
$$;

-- Statement trigger. Arguments: the topic, and the id column of the transition table changed_rows.
CREATE FUNCTION notify_changed_rows() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  EXECUTE format(
    'SELECT notify_change($1, ARRAY(SELECT DISTINCT %I::text FROM changed_rows))', TG_ARGV[1]
  ) USING TG_ARGV[0];
  RETURN NULL;
END $$;

-- Statement trigger. Argument: the topic.
CREATE FUNCTION notify_reload() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM notify_change(TG_ARGV[0], NULL);
  RETURN NULL;
END $$;

-- A trigger with a transition table handles one event, so each table needs four triggers.
CREATE PROCEDURE create_change_triggers(table_name regclass, topic text, id_column text)
LANGUAGE plpgsql AS $$
DECLARE
  event text;
BEGIN
  FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
    EXECUTE format(
      'CREATE TRIGGER notify_%1$s AFTER %1$s ON %2$s REFERENCING %3$s TABLE AS changed_rows
       EXECUTE FUNCTION notify_changed_rows(%4$L, %5$L)',
      event, table_name, CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END, topic, id_column
    );
  END LOOP;
  EXECUTE format(
    'CREATE TRIGGER notify_truncate AFTER TRUNCATE ON %s EXECUTE FUNCTION notify_reload(%L)', table_name, topic
  );
END $$;

CREATE FUNCTION set_updated_at() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;

-- Raises "CODE: message". The server returns SQLSTATE AV000 to its client as that API error.
CREATE FUNCTION raise_error(code text, message text, details jsonb DEFAULT '{}') RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%: %', code, message USING ERRCODE = 'AV000', DETAIL = details::text;
END $$;
