-- +goose Up
CREATE TABLE sync_records (
    matter_id uuid NOT NULL REFERENCES matters,
    id text NOT NULL,
    kind text NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    updated_at_ms bigint NOT NULL,
    deleted boolean NOT NULL,
    -- bytea, because text rejects U+0000.
    payload bytea NOT NULL CHECK (NOT deleted OR octet_length(payload) = 0),
    revision bigint NOT NULL,
    PRIMARY KEY (id, matter_id)
);

-- Each query can use only its own index: the primary key does not start with matter_id, and this
-- index needs its predicate in the query. Otherwise the planner takes a matter that is missing from
-- its statistics to be empty, and scans all of its records through whichever index is smaller.
CREATE UNIQUE INDEX ON sync_records (matter_id, revision) WHERE revision > 0;

-- The value that replaced a future timestamp, so that a retry gets the same one.
CREATE TABLE clamped_timestamps (
    matter_id uuid NOT NULL REFERENCES matters,
    record_id text NOT NULL,
    submitted_ms bigint NOT NULL,
    clamped_ms bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (matter_id, record_id, submitted_ms)
);

-- +goose Down
DROP TABLE clamped_timestamps, sync_records;
