CREATE TABLE session_results (
  id uuid PRIMARY KEY,
  class_id uuid NOT NULL REFERENCES class_sessions,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  studio_id uuid NOT NULL REFERENCES studios,
  instructor_id uuid NOT NULL REFERENCES instructors,
  class_type text NOT NULL,
  date timestamptz NOT NULL,
  local_date date NOT NULL,
  duration_min integer NOT NULL,
  avg_hr integer,
  max_hr integer,
  avg_power_w integer,
  max_power_w integer,
  -- The weight of avg_power_w in a weekly average.
  power_seconds integer NOT NULL,
  avg_cadence_rpm integer,
  distance_km double precision,
  calories double precision NOT NULL,
  energy double precision NOT NULL CHECK (energy >= 0),
  has_bike_data boolean NOT NULL,
  rank integer CHECK (rank > 0),
  riders integer NOT NULL,
  zone_seconds integer[] NOT NULL CHECK (cardinality(zone_seconds) = 5),
  -- The member's maximum heart rate on the ride's day.
  zone_max_hr integer,
  is_personal_best boolean NOT NULL,
  is_excluded_from_bests boolean NOT NULL,
  UNIQUE (class_id, member_id)
);
CREATE INDEX session_results_history ON session_results (member_id, date DESC, id DESC);
-- A member's rows are scattered over the table, so these two cover the aggregates that read all of them.
CREATE INDEX session_results_totals ON session_results (member_id, local_date)
  INCLUDE (energy, avg_power_w, power_seconds, instructor_id);
CREATE INDEX session_results_bests ON session_results (member_id, class_type, energy DESC, date, class_id)
  INCLUDE (id, local_date) WHERE has_bike_data AND NOT is_excluded_from_bests;
CREATE INDEX session_results_studio_month ON session_results (studio_id, local_date)
  INCLUDE (member_id, energy) WHERE has_bike_data;

-- Each array holds one element per second from t = 0, NULL where there is no reading.
CREATE TABLE ride_series (
  -- Deferred, because a class's results are inserted together, after their series.
  result_id uuid PRIMARY KEY REFERENCES session_results ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  -- Not NULL for exactly the seconds that have a studio sample.
  energy double precision[] NOT NULL,
  power_w smallint[] NOT NULL,
  cadence_rpm smallint[] NOT NULL,
  speed_kmh double precision[] NOT NULL,
  distance_km double precision[] NOT NULL,
  studio_hr smallint[] NOT NULL,
  strap_hr smallint[] NOT NULL,
  -- The highest of the studio's cumulative values.
  studio_calories double precision
);

-- Apart from session_results, because a studio may publish before the finish or before a late check-in.
CREATE TABLE published_totals (
  class_id uuid NOT NULL REFERENCES class_sessions,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  energy double precision NOT NULL CHECK (energy >= 0),
  distance_km double precision,
  calories double precision,
  avg_power_w double precision,
  PRIMARY KEY (class_id, member_id)
);
CREATE INDEX published_totals_member ON published_totals (member_id);

CREATE TABLE milestones (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  result_id uuid NOT NULL REFERENCES session_results ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('classes', 'energy', 'pb')),
  threshold double precision NOT NULL,
  achieved_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX milestones_one_per_threshold ON milestones (member_id, kind, threshold) WHERE kind <> 'pb';
CREATE UNIQUE INDEX milestones_one_best_per_ride ON milestones (result_id) WHERE kind = 'pb';
CREATE INDEX milestones_member ON milestones (member_id, achieved_at DESC);
CREATE INDEX milestones_result ON milestones (result_id);
