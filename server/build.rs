fn main() {
    // `sqlx::migrate!` embeds the directory, and cargo does not otherwise track new files in it.
    println!("cargo:rerun-if-changed=migrations");
}
