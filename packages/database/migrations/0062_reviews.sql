CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  product_id catalog_key NOT NULL REFERENCES products ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, product_id)
);
CREATE INDEX ON reviews (product_id, created_at, id) INCLUDE (stars, hidden);
CREATE INDEX ON reviews (hidden, created_at);

CREATE FUNCTION update_product_ratings() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  product_ids text[] := ARRAY(SELECT DISTINCT product_id::text FROM changed_reviews);
BEGIN
  -- Locked by a separate statement, so that the aggregate sees the reviews of any writer that it waited for.
  PERFORM FROM products WHERE id = ANY (product_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE products
  SET (rating_avg, rating_count) = (
    SELECT coalesce(round(avg(stars), 2), 0), count(*) FROM reviews WHERE product_id = products.id AND NOT hidden
  )
  WHERE id = ANY (product_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER update_ratings_on_insert AFTER INSERT ON reviews
  REFERENCING NEW TABLE AS changed_reviews EXECUTE FUNCTION update_product_ratings();
CREATE TRIGGER update_ratings_on_update AFTER UPDATE ON reviews
  REFERENCING NEW TABLE AS changed_reviews EXECUTE FUNCTION update_product_ratings();
CREATE TRIGGER update_ratings_on_delete AFTER DELETE ON reviews
  REFERENCING OLD TABLE AS changed_reviews EXECUTE FUNCTION update_product_ratings();

GRANT SELECT, UPDATE (hidden) ON reviews TO backoffice;
