-- +goose Up
CREATE TABLE matters (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    case_number text NOT NULL,
    revision integer NOT NULL,
    encrypted boolean NOT NULL,
    object_key text NOT NULL,
    size_bytes bigint NOT NULL,
    sha256 text NOT NULL,
    published_at timestamptz NOT NULL,
    sync_revision bigint NOT NULL DEFAULT 0
);

-- Keyed by address, so that a member can be added before their first sign-in.
CREATE TABLE matter_members (
    matter_id uuid NOT NULL REFERENCES matters,
    email text NOT NULL,
    PRIMARY KEY (matter_id, email)
);
CREATE INDEX ON matter_members (email);

-- Stored objects that no matter refers to: superseded bundles and incomplete publications.
CREATE TABLE unreferenced_objects (
    object_key text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE unreferenced_objects, matter_members, matters;
