// The app queries the catalog through an in-memory index, so rows are stored as JSON: each table
// is then written by one statement and read back as one string.
const CATALOG_TABLE_NAMES = [
  'recipes',
  'recipeLines',
  'ingredients',
  'houseRecipes',
  'creators',
  'bookEntries',
  'retiredRecipes',
];

/** Returns 0 when no release is installed. */
export async function readInstalledReleaseNumber(connection) {
  const row = await connection.getFirstAsync(
    "SELECT json ->> 'release' AS releaseNumber FROM catalogMeta",
    [],
  );
  return row?.releaseNumber ?? 0;
}

export async function readInstalledRelease(connection) {
  const meta = await connection.getFirstAsync('SELECT schemaVersion, json FROM catalogMeta', []);
  const tables = await connection.getAllAsync(
    `SELECT tableName, '[' || group_concat(json, ',' ORDER BY position) || ']' AS json
     FROM catalogRows GROUP BY tableName`,
    [],
  );
  return {
    schemaVersion: meta.schemaVersion,
    meta: JSON.parse(meta.json),
    ...Object.fromEntries(CATALOG_TABLE_NAMES.map((tableName) => [tableName, []])),
    ...Object.fromEntries(tables.map(({ tableName, json }) => [tableName, JSON.parse(json)])),
  };
}

/** Must run inside a transaction, so that a failure leaves the previous release intact. */
export async function replaceRelease(connection, release) {
  await connection.runAsync('DELETE FROM catalogRows', []);
  for (const tableName of CATALOG_TABLE_NAMES) {
    await connection.runAsync(
      'INSERT INTO catalogRows (tableName, position, json) SELECT ?, key, value FROM json_each(?)',
      [tableName, JSON.stringify(release[tableName])],
    );
  }
  await connection.runAsync('REPLACE INTO catalogMeta (id, schemaVersion, json) VALUES (1, ?, ?)', [
    release.schemaVersion,
    JSON.stringify(release.meta),
  ]);
}
