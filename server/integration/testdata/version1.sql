-- The rows of a database that Adduce 1.0.0 wrote, at migration 3. Every release must serve them
-- whole, so never edit this file. AUTH_SECRET and the values behind the hashes are in upgrade_test.go.

INSERT INTO public.matters (id, title, case_number, revision, encrypted, object_key, size_bytes, sha256, published_at, sync_revision) VALUES
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'Alder v. Birch', 'ARB/1', 2, true, 'matters/0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01/2-9d4c9d43-022c-4bf7-9d37-2249fbeef948.adduce', 10, 'c83f1c8c9f121fc5361d2bad5ed707d67dbd799f33ec0bec9b7828569b8bec1e', '2027-01-04 09:00:00+00', 4);

INSERT INTO public.clamped_timestamps (matter_id, record_id, submitted_ms, clamped_ms, expires_at) VALUES
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'note-1', 1799139600000, 1799053200000, '2027-04-04 09:00:00+00');

INSERT INTO public.firm_licences (id, key_hash, firm_name, seat_count, expires_at) VALUES
	('71bb6b06-28da-4d12-842b-588ed4f9dc0f', '\x14da5a54ab8eb2208f81eb87cc0a4f5d49f4b94c67f686bca5303749d50576ce', 'Example LLP', 2, '2028-01-04 09:00:00+00');

INSERT INTO public.users (id, email, trial_started_at) VALUES
	('6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6', 'alice@example.com', '2027-01-04 09:00:00+00'),
	('b1c51b78-4720-546f-b8b4-b7d925d6b1b9', 'bob@example.com', '2027-01-04 09:00:00+00');

INSERT INTO public.licence_seats (user_id, licence_id) VALUES
	('6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6', '71bb6b06-28da-4d12-842b-588ed4f9dc0f');

INSERT INTO public.matter_members (matter_id, email) VALUES
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'alice@example.com'),
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'bob@example.com'),
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'carol@example.com');

INSERT INTO public.rate_limit_windows (rule, subject, request_count, expires_at) VALUES
	('address-hour', 'alice@example.com', 1, '2027-01-04 10:00:00+00'),
	('address-day', 'alice@example.com', 1, '2027-01-05 09:00:00+00'),
	('address-hour', 'bob@example.com', 1, '2027-01-04 10:00:00+00'),
	('address-day', 'bob@example.com', 1, '2027-01-05 09:00:00+00'),
	('ip-hour', '127.0.0.1', 6, '2027-01-04 10:00:00+00'),
	('address-hour', 'carol@example.com', 1, '2027-01-04 10:00:00+00'),
	('address-day', 'carol@example.com', 1, '2027-01-05 09:00:00+00');

INSERT INTO public.sessions (id, user_id, expires_at) VALUES
	('176874e8-2d97-4f87-90dc-fa902852a475', '6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6', '2027-07-04 09:00:00+00'),
	('f5ddb58c-dc5a-4252-8d33-c62ffdb9de30', 'b1c51b78-4720-546f-b8b4-b7d925d6b1b9', '2027-07-04 09:00:00+00');

INSERT INTO public.sign_in_codes (email, code_hash, failed_attempt_count, expires_at) VALUES
	('carol@example.com', '\x4951410af906f8f278bcfd63f7cb96e1e8b715def80814ebdeaff2aabb980af3', 0, '2027-01-04 09:10:00+00');

INSERT INTO public.sync_records (matter_id, id, kind, author_id, updated_at_ms, deleted, payload, revision) VALUES
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'markup-1', 'markup', '6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6', 1799053197000, false, '\x61206d61726b696e67', 1),
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'note-2', 'note', '6613a3fd-c2c4-5bc2-a6de-3dc0b2527dd6', 1799053199000, true, '\x', 3),
	('0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01', 'note-1', 'note', 'b1c51b78-4720-546f-b8b4-b7d925d6b1b9', 1799053200000, false, '\x41736b2061626f75742074686520636166c3a9', 4);

INSERT INTO public.unreferenced_objects (object_key, expires_at) VALUES
	('matters/0b6f1c1e-5d0a-4c55-9a53-2f4f7a1d9c01/1-e7bae90c-4179-472f-bef6-816ccf4b8c47.adduce', '2027-01-05 09:00:00+00');
