const SYNC_COLUMNS_V1 = `
  id TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  dirty INTEGER NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  rejectionMessage TEXT`;

/**
 * The script at index N upgrades `PRAGMA user_version` N to N + 1. Append new scripts; never edit
 * one that has shipped.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE catalog (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    releaseNumber INTEGER NOT NULL,
    json TEXT NOT NULL
  );

  CREATE TABLE inventoryItems (
    ${SYNC_COLUMNS_V1},
    ingredientId TEXT NOT NULL PRIMARY KEY,
    have INTEGER NOT NULL
  );
  CREATE TABLE recipeMarks (
    ${SYNC_COLUMNS_V1},
    recipeId TEXT NOT NULL PRIMARY KEY,
    favorite INTEGER NOT NULL,
    flagged INTEGER NOT NULL,
    likes INTEGER NOT NULL CHECK (likes >= 0),
    dislikes INTEGER NOT NULL CHECK (dislikes >= 0),
    comment TEXT NOT NULL,
    favoriteUpdatedAt INTEGER NOT NULL,
    flaggedUpdatedAt INTEGER NOT NULL,
    commentUpdatedAt INTEGER NOT NULL,
    likeUndoCount INTEGER NOT NULL,
    dislikeUndoCount INTEGER NOT NULL
  );
  CREATE TABLE recipeLists (
    ${SYNC_COLUMNS_V1},
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    PRIMARY KEY (id)
  );
  CREATE TABLE recipeListItems (
    ${SYNC_COLUMNS_V1},
    listId TEXT NOT NULL,
    recipeId TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (listId, recipeId)
  );
  CREATE TABLE journalEntries (
    ${SYNC_COLUMNS_V1},
    recipeId TEXT NOT NULL,
    occurredAt INTEGER NOT NULL,
    note TEXT NOT NULL,
    foldedNote TEXT NOT NULL,
    rating TEXT NOT NULL CHECK (rating IN ('like', 'dislike', 'none')),
    PRIMARY KEY (id)
  );
  CREATE TABLE settings (
    ${SYNC_COLUMNS_V1},
    unit TEXT NOT NULL CHECK (unit IN ('oz', 'cl', 'ml', 'gill')),
    photoMode TEXT NOT NULL CHECK (photoMode IN ('all', 'onDemand')),
    PRIMARY KEY (id)
  );

  CREATE INDEX journalEntriesByTime ON journalEntries (occurredAt, id) WHERE deleted = 0;
  CREATE INDEX journalEntriesByRecipe ON journalEntries (recipeId, occurredAt, id, deleted);
  CREATE INDEX dirtyInventoryItems ON inventoryItems (rejectionMessage) WHERE dirty = 1;
  CREATE INDEX dirtyRecipeMarks ON recipeMarks (rejectionMessage) WHERE dirty = 1;
  CREATE INDEX dirtyRecipeLists ON recipeLists (rejectionMessage) WHERE dirty = 1;
  CREATE INDEX dirtyRecipeListItems ON recipeListItems (rejectionMessage) WHERE dirty = 1;
  CREATE INDEX dirtyJournalEntries ON journalEntries (rejectionMessage) WHERE dirty = 1;

  CREATE TABLE ratingTaps (
    id INTEGER PRIMARY KEY,
    recipeId TEXT NOT NULL,
    rating TEXT NOT NULL,
    entryId TEXT NOT NULL UNIQUE,
    wasSent INTEGER NOT NULL DEFAULT 0,
    wasEntryEdited INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX ratingTapsByRecipe ON ratingTaps (recipeId, rating);

  CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ownerUserId TEXT,
    signedInEmail TEXT,
    pullCursor TEXT,
    serverOffsetMs INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER,
    tokenIssuedAt INTEGER
  );
  INSERT INTO syncState (id) VALUES (1);
  `,
];
