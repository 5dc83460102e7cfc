//! The body of a push. Rows stay unparsed JSON until each is parsed on its own, so that an invalid
//! one (a wrong type, half a surrogate pair) does not fail the others.

use std::fmt;

use garde::Validate;
use heck::AsLowerCamelCase;
use serde::de::{DeserializeOwned, IgnoredAny, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::MAX_PUSH_ROW_COUNT;
use super::tables::{
    InventoryItem, JournalEntry, PushedRecipeMark, RecipeList, RecipeListItem, Settings,
};
use crate::error::{ApiError, ApiResult};

/// At most 1,000 rows and 8 MiB in total. Unknown fields are ignored.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PushRequest {
    #[serde(default)]
    #[schema(value_type = Vec<InventoryItem>)]
    inventory_items: RawRows,
    #[serde(default)]
    #[schema(value_type = Vec<PushedRecipeMark>)]
    recipe_marks: RawRows,
    #[serde(default)]
    #[schema(value_type = Vec<RecipeList>)]
    recipe_lists: RawRows,
    #[serde(default)]
    #[schema(value_type = Vec<RecipeListItem>)]
    recipe_list_items: RawRows,
    #[serde(default)]
    #[schema(value_type = Vec<JournalEntry>)]
    journal_entries: RawRows,
    #[serde(default)]
    #[schema(value_type = Vec<Settings>)]
    settings: RawRows,
}

pub struct ValidRows {
    pub inventory_items: Vec<InventoryItem>,
    pub recipe_marks: Vec<PushedRecipeMark>,
    pub recipe_lists: Vec<RecipeList>,
    pub recipe_list_items: Vec<RecipeListItem>,
    pub journal_entries: Vec<JournalEntry>,
    pub settings: Vec<Settings>,
    pub row_count: usize,
}

#[derive(Serialize, ToSchema)]
pub struct RejectedRow {
    table: TableName,
    /// The row's `id` as it was sent, or null if that is not a string.
    #[schema(required)]
    id: Option<String>,
    /// Names the invalid field and the cause.
    message: String,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum TableName {
    InventoryItems,
    RecipeMarks,
    RecipeLists,
    RecipeListItems,
    JournalEntries,
    Settings,
}

impl PushRequest {
    pub fn partition_rows(self) -> ApiResult<(ValidRows, Vec<RejectedRow>)> {
        let mut parser = RowParser::default();
        let valid_rows = ValidRows {
            inventory_items: parser.parse_table(TableName::InventoryItems, self.inventory_items)?,
            recipe_marks: parser.parse_table(TableName::RecipeMarks, self.recipe_marks)?,
            recipe_lists: parser.parse_table(TableName::RecipeLists, self.recipe_lists)?,
            recipe_list_items: parser
                .parse_table(TableName::RecipeListItems, self.recipe_list_items)?,
            journal_entries: parser.parse_table(TableName::JournalEntries, self.journal_entries)?,
            settings: parser.parse_table(TableName::Settings, self.settings)?,
            row_count: parser.row_count - parser.rejected_rows.len(),
        };
        Ok((valid_rows, parser.rejected_rows))
    }
}

#[derive(Default)]
struct RowParser {
    row_count: usize,
    rejected_rows: Vec<RejectedRow>,
}

impl RowParser {
    fn parse_table<Row>(
        &mut self,
        table: TableName,
        RawRows(raw_rows): RawRows,
    ) -> ApiResult<Vec<Row>>
    where
        Row: DeserializeOwned + Validate<Context = ()>,
    {
        self.row_count += raw_rows.len();
        if self.row_count > MAX_PUSH_ROW_COUNT {
            return Err(ApiError::TooManyRows);
        }
        let mut rows = Vec::with_capacity(raw_rows.len());
        for raw_row in raw_rows {
            match parse_row(&raw_row) {
                Ok(row) => rows.push(row),
                Err(error) => self.rejected_rows.push(RejectedRow {
                    table,
                    id: parse_id(&raw_row),
                    message: error.to_string(),
                }),
            }
        }
        Ok(rows)
    }
}

fn parse_row<Row>(raw_row: &RawValue) -> anyhow::Result<Row>
where
    Row: DeserializeOwned + Validate<Context = ()>,
{
    let row: Row = serde_path_to_error::deserialize(raw_row)?;
    if let Err(report) = row.validate() {
        let messages: Vec<_> = report
            .iter()
            .map(|(field, error)| format!("{}: {error}", AsLowerCamelCase(field.to_string())))
            .collect();
        anyhow::bail!(messages.join("; "));
    }
    Ok(row)
}

fn parse_id(raw_row: &RawValue) -> Option<String> {
    #[derive(Deserialize)]
    struct RowId {
        id: String,
    }
    RowId::deserialize(raw_row).ok().map(|row| row.id)
}

/// One table's rows, truncated to one more than the limit: an 8 MiB array of zeros would otherwise
/// allocate four million values before it is refused.
#[derive(Default)]
struct RawRows(Vec<Box<RawValue>>);

impl<'de> Deserialize<'de> for RawRows {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_any(RawRowsVisitor)
    }
}

struct RawRowsVisitor;

impl<'de> Visitor<'de> for RawRowsVisitor {
    type Value = RawRows;

    fn expecting(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str("an array of rows")
    }

    /// Some languages serialize an empty list as null.
    fn visit_unit<E>(self) -> Result<RawRows, E> {
        Ok(RawRows::default())
    }

    fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<RawRows, A::Error> {
        let mut rows = Vec::new();
        while let Some(row) = sequence.next_element()? {
            rows.push(row);
            if rows.len() > MAX_PUSH_ROW_COUNT {
                IgnoredAny.visit_seq(sequence)?;
                break;
            }
        }
        Ok(RawRows(rows))
    }
}
