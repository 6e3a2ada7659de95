CREATE TABLE instructors (
  id uuid PRIMARY KEY,
  studio_id uuid NOT NULL REFERENCES studios,
  name text NOT NULL,
  photo_url text,
  UNIQUE (studio_id, id)
);

CREATE TABLE class_sessions (
  id uuid PRIMARY KEY,
  studio_id uuid NOT NULL REFERENCES studios,
  instructor_id uuid NOT NULL,
  name text NOT NULL,
  description text,
  class_type text NOT NULL,
  room text NOT NULL,
  start_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  capacity integer NOT NULL CHECK (capacity > 0),
  -- May exceed capacity after the studio lowers it.
  booked_count integer NOT NULL CHECK (booked_count >= 0),
  waitlist_capacity integer CHECK (waitlist_capacity >= 0),
  booking_opens_at timestamptz,
  bike_layout jsonb,
  state text NOT NULL CHECK (state IN ('scheduled', 'live', 'finished', 'cancelled')),
  started_at timestamptz,
  finished_at timestamptz,
  -- Set with the reminders' inbox entries, so that a repeated job writes none.
  reminded_at timestamptz,
  -- Set when one of the riders is erased, so that the others keep their ranks.
  has_frozen_ranks boolean NOT NULL,
  FOREIGN KEY (studio_id, instructor_id) REFERENCES instructors (studio_id, id),
  CHECK (state NOT IN ('live', 'finished') OR started_at IS NOT NULL),
  CHECK ((state = 'finished') = (finished_at IS NOT NULL))
);
CREATE INDEX class_sessions_schedule ON class_sessions (studio_id, start_at);
CREATE INDEX class_sessions_live ON class_sessions (started_at) WHERE state = 'live';

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  class_id uuid NOT NULL REFERENCES class_sessions,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('booked', 'waitlisted', 'cancelled', 'checkedIn', 'noShow', 'attended')),
  bike_number integer CHECK (bike_number > 0),
  waitlist_pos integer CHECK (waitlist_pos > 0),
  waitlist_expires_at timestamptz,
  -- With promoted_at, the history from which waitlist odds are computed.
  initial_waitlist_pos integer,
  promoted_at timestamptz,
  -- Identifies the rider on this class's leaderboard; assigned at check-in.
  entry_id integer,
  created_at timestamptz NOT NULL,
  checked_in_at timestamptz,
  CHECK ((status = 'waitlisted') = (waitlist_pos IS NOT NULL)),
  CHECK (status NOT IN ('checkedIn', 'attended') OR entry_id IS NOT NULL),
  UNIQUE (class_id, entry_id),
  UNIQUE (class_id, bike_number),
  -- Deferrable, so that one UPDATE can move every position up.
  UNIQUE (class_id, waitlist_pos) DEFERRABLE
);
CREATE UNIQUE INDEX bookings_one_active ON bookings (class_id, member_id) WHERE status <> 'cancelled';
CREATE INDEX bookings_member_class ON bookings (member_id, class_id);
CREATE INDEX bookings_member_open ON bookings (member_id) WHERE status IN ('booked', 'waitlisted', 'checkedIn');

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  class_id uuid NOT NULL REFERENCES class_sessions,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_inbox ON notifications (member_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (member_id) WHERE read_at IS NULL;

CREATE TABLE worker_pool_heartbeats (
  pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);
