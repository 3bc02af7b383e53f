CREATE TYPE media_type AS ENUM ('image', 'video');

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null until the upload is published.
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  item_index smallint NOT NULL DEFAULT 0,
  type media_type NOT NULL,
  status processing_status NOT NULL DEFAULT 'ready',
  -- The size of the served file, upright.
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  -- 0 for an image. The byte counts are those of the two renditions, and 0 until they exist.
  duration_ms integer NOT NULL DEFAULT 0,
  byte_count integer NOT NULL DEFAULT 0,
  small_byte_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (post_id, item_index)
);
CREATE INDEX ON media (uploader_id);
CREATE INDEX media_unpublished_index ON media (created_at) WHERE post_id IS NULL;
CREATE INDEX media_processing_index ON media (created_at) WHERE status = 'processing';

CREATE FUNCTION update_post_status() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  -- Locking first lets the next statement see a sibling video that finished at the same moment.
  PERFORM FROM posts WHERE id = NEW.post_id FOR NO KEY UPDATE;
  UPDATE posts SET status = (SELECT max(status) FROM media WHERE post_id = NEW.post_id) WHERE id = NEW.post_id;
  PERFORM notify_owner(NEW.uploader_id::text, jsonb_build_object('type', 'post_changed', 'postId', NEW.post_id));
  RETURN NULL;
END $$;

CREATE TRIGGER update_post_status AFTER UPDATE OF status ON media
FOR EACH ROW WHEN (NEW.post_id IS NOT NULL AND NEW.status <> OLD.status)
EXECUTE FUNCTION update_post_status();

-- Files that the server must remove: those of deleted media, and those of an upload that never finished.
CREATE TABLE media_deletions (
  media_id uuid PRIMARY KEY,
  due_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION schedule_media_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO media_deletions (media_id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER schedule_media_deletion AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION schedule_media_deletion();

GRANT SELECT ON media TO backoffice;
