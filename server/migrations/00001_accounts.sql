-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    trial_started_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_windows (
    rule text NOT NULL,
    subject text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (rule, subject)
);

CREATE TABLE firm_licences (
    id uuid PRIMARY KEY,
    key_hash bytea NOT NULL UNIQUE,
    firm_name text NOT NULL,
    seat_count integer NOT NULL CHECK (seat_count > 0),
    expires_at timestamptz NOT NULL
);

CREATE TABLE licence_seats (
    user_id uuid NOT NULL REFERENCES users,
    licence_id uuid NOT NULL REFERENCES firm_licences,
    PRIMARY KEY (user_id, licence_id)
);
CREATE INDEX ON licence_seats (licence_id);

-- +goose Down
DROP TABLE licence_seats, firm_licences, rate_limit_windows, sessions, sign_in_codes, users;
