-- A row of each kind that version 1.0 stores, for the schema of migration 0002. Never edit this file.

insert into catalogue_releases (version, kind, body_hash, gzip_body, uncompressed_length, source_record_counts, published_at)
values ('2027.01', 'national', 'hash', '\x1f8b08', 2, '{"towns.csv": 47}', '2027-01-01T00:00:00Z');

insert into shrine_source_ids (source_id, shrine_id) values ('osm-n1', 'wd-Q1');

insert into accounts (id, email, epoch, revision, record_count, created_at)
values ('00000000-0000-4000-8000-0000000000a1', 'user@example.com', '00000000-0000-4000-8000-0000000000e1', 9, 8, '2027-01-02T00:00:00Z');

insert into deleted_accounts (id, deleted_at) values ('00000000-0000-4000-8000-0000000000a2', '2027-01-03T00:00:00Z');

-- The token is "released-token".
insert into sessions (token_hash, account_id, created_at)
values ('UzrszLS2t8o-I-VrbL6pJJXtHqWz4i3QGZPzyX9l3ec', '00000000-0000-4000-8000-0000000000a1', '2027-01-02T00:00:00Z');

insert into sign_in_codes (email, code_hash, salt, attempt_count, expires_at)
values ('user@example.com', 'hash', 'salt', 2, '2027-01-04T00:00:00Z');

insert into rate_limits (key, points, expire) values ('address:hash', 3, 1799020800000);

-- The notes hold a NUL, which a conversion to jsonb or text would refuse.
insert into visits (account_id, id, content, updated_at, stored_at, revision) values
('00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b1',
 '{"shrineId":"wd-Q1","shrineSnapshot":{"name":"青空神社","nameEn":"Aozora Jinja","prefectureCode":26,"lat":34.9671,"lng":135.7727},"visitDate":"2027-01-01","rating":4,"notes":"初詣\u0000","tags":["goshuin","new_year"],"createdAt":"2027-01-01T00:00:00.000Z"}',
 1798761600001, '2027-01-02T00:00:01Z', 3),
('00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000b2', null, 1798761600002, '2027-01-02T00:00:02Z', 5);

insert into photos (account_id, id, visit_id, file_name, byte_count, width, height, taken_at, sort_order, is_goshuin, updated_at) values
('00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000c1', '00000000-0000-4000-8000-0000000000b1', 'file.jpg', 350000, 2048, 1536, '2027-01-01T09:00:00', 1, true, 1798761600003),
('00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-0000000000c2', '00000000-0000-4000-8000-0000000000b1', null, 0, 0, 0, null, 0, false, 0);

insert into saved_shrines (account_id, id, content, updated_at, stored_at, revision) values
('00000000-0000-4000-8000-0000000000a1', 'wd-Q1', '{}', 1798761600004, '2027-01-02T00:00:04Z', 6),
('00000000-0000-4000-8000-0000000000a1', 'wd-Q2', null, 1798761600005, '2027-01-02T00:00:05Z', 7);

insert into custom_shrines (account_id, id, content, updated_at, stored_at, revision) values
('00000000-0000-4000-8000-0000000000a1', 'custom-00000000-0000-4000-8000-0000000000d1', '{"name":"山の祠","prefectureCode":26,"lat":35.1,"lng":135.8}', 1798761600006, '2027-01-02T00:00:06Z', 8),
('00000000-0000-4000-8000-0000000000a1', 'custom-00000000-0000-4000-8000-0000000000d2', null, 1798761600007, '2027-01-02T00:00:07Z', 9);
