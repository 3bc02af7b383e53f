-- An id that staff assign. The C collation makes lock order and paging independent of the database locale.
CREATE DOMAIN catalog_key AS text COLLATE "C" CHECK (length(VALUE) BETWEEN 1 AND 100);
CREATE DOMAIN province_code AS text CHECK (VALUE ~ '^MN-(1|0[0-9]{2})$');

CREATE TABLE brands (
  id catalog_key PRIMARY KEY,
  name text NOT NULL CHECK (name <> '')
);

CREATE TABLE categories (
  id catalog_key PRIMARY KEY,
  parent_id catalog_key REFERENCES categories CHECK (parent_id <> id),
  name_mn text NOT NULL CHECK (name_mn <> ''),
  name_en text NOT NULL DEFAULT '',
  sort_order integer NOT NULL DEFAULT 0
);

CREATE TABLE products (
  id catalog_key PRIMARY KEY,
  name_mn text NOT NULL CHECK (length(name_mn) BETWEEN 1 AND 500),
  name_en text NOT NULL DEFAULT '' CHECK (length(name_en) <= 500),
  brand_id catalog_key NOT NULL REFERENCES brands,
  category_id catalog_key NOT NULL REFERENCES categories,
  -- The upper bound keeps any cart's subtotal exact as a JavaScript number.
  price bigint NOT NULL CHECK (price BETWEEN 1 AND 10000000000),
  images text[] NOT NULL DEFAULT '{}' CHECK (array_position(images, NULL) IS NULL),
  specs jsonb NOT NULL DEFAULT '{}' CONSTRAINT specs_map_keys_to_strings CHECK (
    jsonb_typeof(specs) = 'object' AND NOT specs @? 'strict $.* ? (@.type() != "string")'
  ),
  similar_ids text[] NOT NULL DEFAULT '{}',
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  warranty_months integer NOT NULL DEFAULT 0 CHECK (warranty_months BETWEEN 0 AND 600),
  promoted boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE spec_definitions (
  key catalog_key PRIMARY KEY,
  label_mn text NOT NULL CHECK (label_mn <> ''),
  label_en text NOT NULL DEFAULT '',
  -- The unit of a numeric specification; empty for text and for plain counts.
  unit_mn text NOT NULL DEFAULT '',
  unit_en text NOT NULL DEFAULT '',
  filterable boolean NOT NULL DEFAULT true,
  sort_order integer NOT NULL DEFAULT 0
);

-- A product may store a text value in either language; both are displayed and searched.
CREATE TABLE spec_values (
  key catalog_key NOT NULL,
  value_mn text NOT NULL CHECK (value_mn <> ''),
  value_en text NOT NULL CHECK (value_en <> ''),
  PRIMARY KEY (key, value_mn)
);

-- `term` and each of its `synonyms` find one another.
CREATE TABLE search_synonyms (
  term text PRIMARY KEY CHECK (term <> ''),
  synonyms text[] NOT NULL CHECK (array_position(synonyms, NULL) IS NULL)
);

CREATE TABLE stores (
  id catalog_key PRIMARY KEY CHECK (id <> 'warehouse'),
  name_mn text NOT NULL CHECK (name_mn <> ''),
  name_en text NOT NULL DEFAULT '',
  province province_code NOT NULL,
  address_mn text NOT NULL DEFAULT '',
  address_en text NOT NULL DEFAULT '',
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  hours text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE delivery_zones (
  province province_code PRIMARY KEY,
  fee bigint NOT NULL CHECK (fee BETWEEN 0 AND 10000000000),
  free_over bigint CHECK (free_over BETWEEN 0 AND 10000000000),
  eta_days integer NOT NULL CHECK (eta_days BETWEEN 0 AND 365)
);

CREATE TABLE stock (
  product_id catalog_key NOT NULL REFERENCES products ON DELETE CASCADE,
  location_id catalog_key NOT NULL,
  -- Makes location_id a foreign key, except for the warehouse.
  store_id text COLLATE "C" GENERATED ALWAYS AS (nullif(location_id::text, 'warehouse')) STORED REFERENCES stores,
  -- The physical count, which staff write.
  qty integer NOT NULL CHECK (qty >= 0),
  -- Paid units not yet handed over; only the order status trigger writes it.
  reserved_qty integer NOT NULL DEFAULT 0 CHECK (reserved_qty >= 0),
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (product_id, location_id)
);
CREATE TRIGGER set_updated_at BEFORE UPDATE ON stock FOR EACH ROW EXECUTE FUNCTION set_updated_at();

-- What shoppers and POS terminals can buy.
CREATE VIEW available_stock AS
SELECT product_id, location_id, greatest(qty - reserved_qty, 0) AS qty
FROM stock
WHERE location_id NOT IN (SELECT id FROM stores WHERE NOT active);

-- The locations that can supply an online order of the product; none if it is inactive.
CREATE FUNCTION list_orderable_stock(product products) RETURNS SETOF available_stock
LANGUAGE sql STABLE AS $$
  SELECT * FROM available_stock WHERE product_id = product.id AND qty > 0 AND product.active
$$;

CALL create_change_triggers('products', 'products', 'id');
CALL create_change_triggers('stock', 'stock', 'product_id');

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY[
    'brands', 'categories', 'spec_definitions', 'spec_values', 'search_synonyms', 'stores', 'delivery_zones'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER notify_reload AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
       EXECUTE FUNCTION notify_reload(''catalog_definitions'')', table_name
    );
    EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %I TO backoffice', table_name);
  END LOOP;
END $$;

-- Ratings and reservations are derived, so staff cannot write those columns.
GRANT SELECT ON products, stock, available_stock TO backoffice;
GRANT
  INSERT (id, name_mn, name_en, brand_id, category_id, price, images, specs, similar_ids, warranty_months, promoted, active),
  UPDATE (name_mn, name_en, brand_id, category_id, price, images, specs, similar_ids, warranty_months, promoted, active)
ON products TO backoffice;
GRANT INSERT (product_id, location_id, qty, updated_at), UPDATE (qty, updated_at) ON stock TO backoffice;
