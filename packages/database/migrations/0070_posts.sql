CREATE TYPE processing_status AS ENUM ('ready', 'processing', 'failed');

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  caption text NOT NULL DEFAULT '',
  -- Set on text-only posts.
  bg_color text CHECK (bg_color ~ '^#[0-9A-Fa-f]{6}$'),
  -- The number of rows in post_likes, maintained by their trigger.
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  -- The greatest status of the post's media. Until it is ready, only the author sees the post.
  status processing_status NOT NULL DEFAULT 'ready',
  hidden boolean NOT NULL DEFAULT false,
  idempotency_key uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, idempotency_key)
);
CREATE INDEX posts_feed_index ON posts (created_at, id) WHERE NOT hidden;
CREATE INDEX posts_failed_index ON posts (created_at) WHERE status = 'failed';

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

CREATE FUNCTION update_like_count() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE posts
  SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

GRANT SELECT, UPDATE (hidden) ON posts TO backoffice;
