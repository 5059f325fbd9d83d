fn main() {
    // Migrations are embedded in the binary, and cargo does not otherwise notice a new one.
    println!("cargo::rerun-if-changed=migrations");
    // Queries are checked against .sqlx, and never against the DATABASE_URL of whoever is building,
    // unless `npm run sql-data` is writing that folder afresh.
    let describing = cfg!(feature = "describe-queries");
    println!("cargo::rustc-env=SQLX_OFFLINE={}", !describing);
    if describing {
        println!("cargo::rerun-if-env-changed=SQLX_OFFLINE_DIR");
    }
}
