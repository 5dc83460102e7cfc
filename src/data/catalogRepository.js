// The app queries the catalog through an in-memory index, so the release is stored as one JSON value.

/** Returns 0 when no release is installed. */
export async function readInstalledReleaseNumber(connection) {
  const row = await connection.getFirstAsync('SELECT releaseNumber FROM catalog', []);
  return row?.releaseNumber ?? 0;
}

export async function readInstalledRelease(connection) {
  const { json } = await connection.getFirstAsync('SELECT json FROM catalog', []);
  return JSON.parse(json);
}

export function replaceRelease(connection, release) {
  return connection.runAsync('REPLACE INTO catalog (id, releaseNumber, json) VALUES (1, ?, ?)', [
    release.meta.release,
    JSON.stringify(release),
  ]);
}
