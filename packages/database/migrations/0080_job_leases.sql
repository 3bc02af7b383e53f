-- A replica renews a row while it runs that job. Any replica retries an unfinished job whose row has expired.
CREATE TABLE job_leases (
  job_id uuid PRIMARY KEY,
  queue_name text NOT NULL,
  expires_at timestamptz NOT NULL
);
