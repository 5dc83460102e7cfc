ALTER TABLE users
    -- The changed_at of the user's latest push.
    ADD COLUMN last_changed_at timestamptz NOT NULL DEFAULT 'epoch',
    -- The changed_at of the user's newest purged tombstone.
    ADD COLUMN purged_through timestamptz,
    -- Rows in the six tables below, tombstones included.
    ADD COLUMN row_count bigint NOT NULL DEFAULT 0 CHECK (row_count >= 0);

CREATE TYPE rating AS ENUM ('like', 'dislike', 'none');
CREATE TYPE volume_unit AS ENUM ('oz', 'cl', 'ml', 'gill');
CREATE TYPE photo_mode AS ENUM ('all', 'onDemand');

-- In each table the client's updated_at resolves conflicts, and the server's changed_at selects
-- the rows of a pull. Recipe and ingredient ids have no foreign key: sister apps have their own
-- catalogs.

CREATE TABLE inventory_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    ingredient_id text NOT NULL CHECK (char_length(ingredient_id) BETWEEN 1 AND 200),
    have boolean NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, ingredient_id)
);

CREATE TABLE recipe_marks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    recipe_id text NOT NULL CHECK (char_length(recipe_id) BETWEEN 1 AND 200),
    favorite boolean NOT NULL,
    favorite_updated_at timestamptz NOT NULL,
    flagged boolean NOT NULL,
    flagged_updated_at timestamptz NOT NULL,
    comment text NOT NULL CHECK (char_length(comment) <= 2000),
    comment_updated_at timestamptz NOT NULL,
    likes integer NOT NULL CHECK (likes >= 0),
    like_undo_count integer NOT NULL CHECK (like_undo_count >= 0),
    dislikes integer NOT NULL CHECK (dislikes >= 0),
    dislike_undo_count integer NOT NULL CHECK (dislike_undo_count >= 0),
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, recipe_id)
);

-- Names are not unique: two devices can each create "Summer" offline, and both lists are kept.
CREATE TABLE recipe_lists (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    sort_index integer NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- list_id has no foreign key: an item can arrive in an earlier push than its list.
CREATE TABLE recipe_list_items (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    list_id uuid NOT NULL,
    recipe_id text NOT NULL CHECK (char_length(recipe_id) BETWEEN 1 AND 200),
    position integer NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, list_id, recipe_id)
);

CREATE TABLE journal_entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    recipe_id text NOT NULL CHECK (char_length(recipe_id) BETWEEN 1 AND 200),
    occurred_at timestamptz NOT NULL,
    note text NOT NULL CHECK (char_length(note) <= 4000),
    rating rating NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    unit volume_unit NOT NULL,
    photo_mode photo_mode NOT NULL,
    deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL
);

-- For pulls.
CREATE INDEX ON inventory_items (user_id, changed_at);
CREATE INDEX ON recipe_marks (user_id, changed_at);
CREATE INDEX ON recipe_lists (user_id, changed_at);
CREATE INDEX ON recipe_list_items (user_id, changed_at);
CREATE INDEX ON journal_entries (user_id, changed_at);

-- For the tombstone purge.
CREATE INDEX ON inventory_items (changed_at) WHERE deleted;
CREATE INDEX ON recipe_marks (changed_at) WHERE deleted;
CREATE INDEX ON recipe_lists (changed_at) WHERE deleted;
CREATE INDEX ON recipe_list_items (changed_at) WHERE deleted;
CREATE INDEX ON journal_entries (changed_at) WHERE deleted;
CREATE INDEX ON settings (changed_at) WHERE deleted;
