CREATE TABLE studios (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  timezone text NOT NULL,
  has_numbered_bikes boolean NOT NULL,
  join_code text NOT NULL UNIQUE CHECK (join_code ~ '^[A-Z0-9]{6}$'),
  api_key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE credentials (
  id uuid PRIMARY KEY,
  password_hash text NOT NULL
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  auth_uid uuid NOT NULL UNIQUE REFERENCES credentials ON DELETE CASCADE,
  email text NOT NULL UNIQUE,
  full_name text NOT NULL,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 20),
  photo_key uuid UNIQUE,
  weight_kg double precision CHECK (weight_kg BETWEEN 30 AND 250),
  birth_year integer CHECK (birth_year >= 1920),
  max_hr integer CHECK (max_hr BETWEEN 100 AND 230),
  units text NOT NULL CHECK (units IN ('metric', 'imperial')),
  reminders_enabled boolean NOT NULL,
  home_studio_id uuid REFERENCES studios,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX members_deletion_requests ON members (home_studio_id) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE member_photos (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE TABLE privacy_settings (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  incognito boolean NOT NULL,
  show_on_leaderboard boolean NOT NULL,
  show_real_name boolean NOT NULL,
  show_photo boolean NOT NULL,
  show_metrics_on_screen boolean NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_platform text CHECK (device_platform IN ('ios', 'android')),
  device_token text UNIQUE,
  created_at timestamptz NOT NULL,
  CHECK ((device_platform IS NULL) = (device_token IS NULL))
);
CREATE INDEX sessions_member ON sessions (member_id);

CREATE TABLE password_resets (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  -- Null until the job that sends the mail has generated the token.
  token_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX password_resets_member ON password_resets (member_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
