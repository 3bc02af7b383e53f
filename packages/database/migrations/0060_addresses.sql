CREATE TABLE addresses (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  label text NOT NULL DEFAULT '',
  province province_code NOT NULL,
  district text NOT NULL,
  khoroo text NOT NULL DEFAULT '',
  detail text NOT NULL,
  phone phone_number NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Clients may choose the id, so it is unique only within one user's addresses.
  PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX addresses_one_default ON addresses (user_id) WHERE is_default;
