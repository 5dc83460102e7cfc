//! Prints the OpenAPI document that is committed as `openapi.json`.

fn main() -> anyhow::Result<()> {
    println!("{}", second_pour_server::build_openapi().to_pretty_json()?);
    Ok(())
}
