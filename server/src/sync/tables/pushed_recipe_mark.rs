//! Marks merge field by field, so a comment on one device and a favorite on another both survive.

use std::cmp::max;

use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Keyed, PushedRow, RecipeMark, reject_nul};
use crate::timestamp::Timestamp;

/// A mark in a push. An absent field time equals `updatedAt`, and an absent undo count equals the
/// stored one.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PushedRecipeMark {
    id: Uuid,
    updated_at: Timestamp,
    deleted: bool,
    #[garde(length(chars, min = 1, max = 200), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 200)]
    recipe_id: String,
    favorite: bool,
    favorite_updated_at: Option<Timestamp>,
    flagged: bool,
    flagged_updated_at: Option<Timestamp>,
    #[garde(length(chars, max = 2000), custom(reject_nul))]
    #[schema(max_length = 2000)]
    comment: String,
    comment_updated_at: Option<Timestamp>,
    #[garde(range(min = 0))]
    #[schema(minimum = 0)]
    likes: i32,
    #[garde(range(min = 0))]
    #[schema(minimum = 0)]
    like_undo_count: Option<i32>,
    #[garde(range(min = 0))]
    #[schema(minimum = 0)]
    dislikes: i32,
    #[garde(range(min = 0))]
    #[schema(minimum = 0)]
    dislike_undo_count: Option<i32>,
}

impl Keyed for PushedRecipeMark {
    type Key = String;

    fn key(&self) -> String {
        self.recipe_id.clone()
    }
}

impl PushedRow for PushedRecipeMark {
    type Stored = RecipeMark;

    fn clamp_times(&mut self, now: Timestamp) {
        self.updated_at = self.updated_at.min(now);
        self.favorite_updated_at = self.favorite_updated_at.map(|time| time.min(now));
        self.flagged_updated_at = self.flagged_updated_at.map(|time| time.min(now));
        self.comment_updated_at = self.comment_updated_at.map(|time| time.min(now));
    }

    fn merge(self, stored: Option<RecipeMark>) -> RecipeMark {
        let pushed = self.fill_absent_fields(stored.as_ref());
        match stored {
            Some(stored) => merge_marks(pushed, stored),
            None => pushed,
        }
    }
}

impl PushedRecipeMark {
    fn fill_absent_fields(self, stored: Option<&RecipeMark>) -> RecipeMark {
        let stored_like_undo_count = stored.map_or(0, |mark| mark.like_undo_count);
        let stored_dislike_undo_count = stored.map_or(0, |mark| mark.dislike_undo_count);
        RecipeMark {
            id: self.id,
            updated_at: self.updated_at,
            deleted: self.deleted,
            recipe_id: self.recipe_id,
            favorite: self.favorite,
            favorite_updated_at: self.favorite_updated_at.unwrap_or(self.updated_at),
            flagged: self.flagged,
            flagged_updated_at: self.flagged_updated_at.unwrap_or(self.updated_at),
            comment: self.comment,
            comment_updated_at: self.comment_updated_at.unwrap_or(self.updated_at),
            likes: self.likes,
            like_undo_count: self.like_undo_count.unwrap_or(stored_like_undo_count),
            dislikes: self.dislikes,
            dislike_undo_count: self.dislike_undo_count.unwrap_or(stored_dislike_undo_count),
        }
    }
}

/// Each tuple starts with its time, so the later write wins and the greater value breaks a tie.
fn merge_marks(pushed: RecipeMark, stored: RecipeMark) -> RecipeMark {
    let (updated_at, deleted, id) = max(
        (pushed.updated_at, pushed.deleted, pushed.id),
        (stored.updated_at, stored.deleted, stored.id),
    );
    let (favorite_updated_at, favorite) = max(
        (pushed.favorite_updated_at, pushed.favorite),
        (stored.favorite_updated_at, stored.favorite),
    );
    let (flagged_updated_at, flagged) = max(
        (pushed.flagged_updated_at, pushed.flagged),
        (stored.flagged_updated_at, stored.flagged),
    );
    let (comment_updated_at, comment) = max(
        (pushed.comment_updated_at, pushed.comment),
        (stored.comment_updated_at, stored.comment),
    );
    let (likes, like_undo_count) = merge_counters(
        (pushed.likes, pushed.like_undo_count),
        (stored.likes, stored.like_undo_count),
    );
    let (dislikes, dislike_undo_count) = merge_counters(
        (pushed.dislikes, pushed.dislike_undo_count),
        (stored.dislikes, stored.dislike_undo_count),
    );
    RecipeMark {
        id,
        updated_at,
        deleted,
        recipe_id: stored.recipe_id,
        favorite,
        favorite_updated_at,
        flagged,
        flagged_updated_at,
        comment,
        comment_updated_at,
        likes,
        like_undo_count,
        dislikes,
        dislike_undo_count,
    }
}

/// The merged count is `max(count + undo_count) - max(undo_count)`, rearranged so that it cannot
/// overflow: each side first subtracts the undos that it has not seen.
fn merge_counters(
    (pushed_count, pushed_undo_count): (i32, i32),
    (stored_count, stored_undo_count): (i32, i32),
) -> (i32, i32) {
    let undo_count = max(pushed_undo_count, stored_undo_count);
    let count = max(
        pushed_count - (undo_count - pushed_undo_count),
        stored_count - (undo_count - stored_undo_count),
    );
    (count, undo_count)
}
