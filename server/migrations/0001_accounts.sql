CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE CHECK (char_length(email) <= 254),
    created_at timestamptz NOT NULL DEFAULT now()
);

-- A token is valid only while the session that it names exists.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY CHECK (char_length(email) <= 254),
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0 CHECK (attempt_count >= 0),
    created_at timestamptz NOT NULL DEFAULT now()
);

-- The subject is an email or an IP address. Only its HMAC is stored, because a counter outlives
-- the deletion of an account.
CREATE TABLE rate_limit_counters (
    limit_name text NOT NULL,
    subject_hmac bytea NOT NULL,
    hit_count integer NOT NULL CHECK (hit_count >= 0),
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (limit_name, subject_hmac)
);
