//! The OpenAPI schemas of rows. Each table's type gives three: `XInput`, as a request may send it;
//! `X`, as it comes back, with every field; and `XTombstone`.

use serde_json::json;
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{
        ArrayBuilder, Components, Object, ObjectBuilder, Ref, RefOr, Schema, Type, schema::AnyOfBuilder,
    },
};

use super::{
    MAX_REQUEST_ROWS,
    rows::Row,
    table::{Table, WithRow},
    values::Stamp,
};

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes JSON that is written without being parsed")]
pub struct RowPage {
    #[schema(schema_with = any_rows)]
    rows: (),
    /// Pass it as `after` for the next page. Null on the last.
    #[schema(required)]
    next: Option<String>,
}

pub fn changes() -> Ref {
    Ref::from_schema_name("Changes")
}

pub fn changes_input() -> Ref {
    Ref::from_schema_name("ChangesInput")
}

fn any_rows() -> ArrayBuilder {
    list_of(Table::ALL.map(|table| table.with_row(RowName)))
}

fn list_of(names: impl IntoIterator<Item = String>) -> ArrayBuilder {
    let choices =
        names.into_iter().fold(AnyOfBuilder::new(), |any, name| any.item(Ref::from_schema_name(name)));
    ArrayBuilder::new().items(RefOr::T(Schema::AnyOf(choices.build())))
}

pub fn add_rows(components: &mut Components) {
    let (mut sent, mut received) = (ObjectBuilder::new(), ObjectBuilder::new());
    for table in Table::ALL {
        components.schemas.extend(table.with_row(RowSchemas));
        let name = table.with_row(RowName);
        let tombstone = format!("{name}Tombstone");
        let inputs = list_of([format!("{name}Input"), tombstone.clone()]).max_items(Some(MAX_REQUEST_ROWS));
        sent = sent.property(table.name(), inputs);
        received = received.property(table.name(), list_of([name, tombstone])).required(table.name());
    }
    components.schemas.extend([("ChangesInput".into(), sent.into()), ("Changes".into(), received.into())]);
}

struct RowName;

impl WithRow for RowName {
    type Output = String;

    fn run<R: Row>(self) -> String {
        R::name().into_owned()
    }
}

struct RowSchemas;

impl WithRow for RowSchemas {
    type Output = Vec<(String, RefOr<Schema>)>;

    fn run<R: Row>(self) -> Self::Output {
        let input = stamped::<R>();
        let mut stored = input.clone();
        stored.required = stored.properties.keys().cloned().collect();
        let deleted = ObjectBuilder::new().schema_type(Type::Boolean).enum_values(Some([json!(true)]));
        let tombstone =
            ObjectBuilder::from(stamped::<R::Key>()).property("deleted", deleted).required("deleted");

        let name = R::name();
        let mut schemas = vec![
            (format!("{name}Input"), input.into()),
            (format!("{name}Tombstone"), tombstone.into()),
            (name.into_owned(), stored.into()),
        ];
        R::schemas(&mut schemas);
        schemas
    }
}

fn stamped<T: PartialSchema>() -> Object {
    let RefOr::T(Schema::Object(object)) = T::schema() else { unreachable!("rows and keys are structs") };
    ObjectBuilder::from(object)
        .property("updatedAt", Ref::from_schema_name(Stamp::name()))
        .required("updatedAt")
        .build()
}
