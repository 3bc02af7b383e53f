CREATE TYPE report_reason AS ENUM ('spam', 'offensive', 'misleading', 'other');

CREATE TABLE post_reports (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason report_reason NOT NULL,
  -- Set by staff who reviewed the post and kept it.
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX ON post_reports (reporter_id);

-- The moderation queue. A post leaves it when staff hide the post or dismiss its reports.
CREATE VIEW reported_posts AS
SELECT
  posts.id AS post_id,
  posts.author_id,
  users.display_name AS author_name,
  posts.caption,
  count(*)::integer AS report_count,
  string_agg(DISTINCT reason::text, ', ') AS reasons,
  max(post_reports.created_at) AS last_reported_at
FROM post_reports
JOIN posts ON posts.id = post_reports.post_id
JOIN users ON users.id = posts.author_id
WHERE NOT post_reports.dismissed AND NOT posts.hidden
GROUP BY posts.id, users.id;

GRANT SELECT, UPDATE (dismissed) ON post_reports TO backoffice;
GRANT SELECT ON reported_posts TO backoffice;
