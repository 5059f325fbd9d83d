use std::process::ExitCode;

use burnout_server::{
    auth,
    config::{self, Site},
    database::Database,
    org::job::close_weeks,
    restore, routes, server,
};
use clap::{Parser, Subcommand};

/// Accounts, sync and team trends. Settings come from the environment: see docs/operations.md.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Bring the database up to date and serve (the default)
    Serve,
    /// Bring the database up to date
    Migrate,
    /// Print the OpenAPI description
    Openapi,
    /// Print a link with which this person can choose a new password
    ResetLink { email: String },
    /// Print the link with which people on other machines sign up, on a server that has no mail
    InvitationLink {
        /// Stop every earlier link from working
        #[arg(long)]
        new: bool,
    },
    /// After a restore: end every session, replace every code, and remove people who have left since
    AfterRestore,
    /// Close the team weeks that are due, as a running server does by itself
    CloseWeeks,
}

async fn run(command: Command) -> anyhow::Result<()> {
    let database = async || Database::prepare(&config::database_url()?).await;
    match command {
        Command::Serve => {
            server::start_logging()?;
            server::serve(config::Config::from_environment()?).await?;
        }
        Command::Migrate => drop(database().await?),
        Command::Openapi => println!("{}", routes::description()),
        Command::ResetLink { email } => {
            let (pool, site) = (database().await?.pool(1), Site::from_environment()?);
            println!("{}", auth::reset::link_for_operator(&pool, &site, &email).await?);
        }
        Command::InvitationLink { new } => {
            let (pool, site) = (database().await?.pool(1), Site::from_environment()?);
            println!("{}", auth::invitation::link(&pool, &site, &config::secret()?, new).await?);
        }
        Command::AfterRestore => {
            let database = database().await?;
            restore::mark(&database).await?;
            for advice in restore::finish(&database, &config::data_dir()?).await? {
                println!("{advice}");
            }
        }
        Command::CloseWeeks => {
            let closed = close_weeks(&database().await?.pool(1), &config::secret()?).await?;
            println!("Team weeks closed: {closed}");
        }
    }
    Ok(())
}

#[actix_web::main]
async fn main() -> ExitCode {
    match run(Arguments::parse().command.unwrap_or(Command::Serve)).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            // sqlx's errors already quote their cause, which would be printed twice.
            let mut causes: Vec<String> = error.chain().map(ToString::to_string).collect();
            causes.dedup_by(|cause, effect| effect.ends_with(cause.as_str()));
            eprintln!("burnout-server: {}", causes.join(": "));
            ExitCode::FAILURE
        }
    }
}
