-- These tables take one row per rider per second, so they have no foreign keys: ingest checks the booking
-- under the class's lock, and erasure deletes a member's rows explicitly.
CREATE TABLE live_samples (
  class_id uuid NOT NULL,
  member_id uuid NOT NULL,
  t integer NOT NULL CHECK (t >= 0),
  hr smallint,
  power_w smallint,
  cadence_rpm smallint,
  speed_kmh double precision,
  distance_km double precision,
  calories double precision,
  energy double precision NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (class_id, member_id, t)
);

CREATE TABLE strap_samples (
  class_id uuid NOT NULL,
  member_id uuid NOT NULL,
  t integer NOT NULL CHECK (t >= 0),
  hr smallint NOT NULL,
  PRIMARY KEY (class_id, member_id, t)
);

-- Each rider's latest sample and running totals, which ingest maintains while the class is live, so that no read
-- grows with the ride's length. The low fillfactor keeps the per-second updates on their page.
CREATE TABLE live_rides (
  class_id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- From the sample with the highest t.
  t integer NOT NULL,
  hr smallint,
  power_w smallint,
  cadence_rpm smallint,
  speed_kmh double precision,
  received_at timestamptz NOT NULL,
  -- Over all samples.
  distance_km double precision,
  calories double precision,
  energy double precision NOT NULL,
  max_power_w smallint,
  power_sum integer NOT NULL,
  power_count integer NOT NULL,
  cadence_sum integer NOT NULL,
  cadence_count integer NOT NULL,
  PRIMARY KEY (class_id, member_id)
) WITH (fillfactor = 40);
