/** Fills the table from the installed catalogue, which therefore stays in place. */
export const SEARCH_INDEX_MIGRATION = `
CREATE TABLE search_index (
  common_grams TEXT NOT NULL,
  name_ranks TEXT NOT NULL,
  scaled_vectors TEXT NOT NULL
);

INSERT INTO search_index
SELECT
  (SELECT json_object(
    'name', json_group_array(gram) FILTER (WHERE field = 'name'),
    'highlight', json_group_array(gram) FILTER (WHERE field = 'highlight'))
    FROM search_grams WHERE NOT is_rare),
  json_object(
    'ja', json_group_array(rank_ja ORDER BY number),
    'en', json_group_array(rank_en ORDER BY number)),
  json_object(
    'x', json_group_array(CAST(x * 1e9 AS INTEGER) ORDER BY number),
    'y', json_group_array(CAST(y * 1e9 AS INTEGER) ORDER BY number),
    'z', json_group_array(CAST(z * 1e9 AS INTEGER) ORDER BY number))
FROM (SELECT number, x, y, z,
  row_number() OVER (ORDER BY sort_key_ja, id) AS rank_ja,
  row_number() OVER (ORDER BY sort_key_en, id) AS rank_en FROM shrines)`;
