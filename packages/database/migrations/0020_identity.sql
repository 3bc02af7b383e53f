CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+976[5-9][0-9]{7}$');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone phone_number NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  language text CHECK (language IN ('mn', 'en')),
  -- The sum of the user's points entries, maintained by their trigger.
  points_balance bigint NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  -- The user's id, or a random id for a guest. Carts and orders belong to this key.
  owner_key text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE CHECK (user_id::text = owner_key),
  -- Set on a guest session at sign-in. It then serves requests in flight, and ends with its successor.
  successor_hash text COLLATE "C" REFERENCES sessions ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON sessions (successor_hash) WHERE successor_hash IS NOT NULL;
CREATE INDEX ON sessions (owner_key);

-- Servers cache sessions, so a revocation must reach every replica.
CALL create_change_triggers('sessions', 'sessions', 'token_hash');
DROP TRIGGER notify_insert ON sessions;

CREATE TABLE sign_in_codes (
  phone phone_number PRIMARY KEY,
  salt text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- The guest that used the code. Only that guest may repeat the request after a lost response.
  redeemed_by text,
  expires_at timestamptz NOT NULL
);

-- Counters shared by all replicas, in the layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
