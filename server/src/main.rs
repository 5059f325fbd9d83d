use std::process::ExitCode;

use burnout_server::{auth, config, database::Database, logging, openapi, org, restore, server};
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
    /// Print the link with which people sign up, on a server that has no mail and that others can reach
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
    match command {
        Command::Serve => {
            logging::start()?;
            server::serve(config::Config::from_environment()?).await?;
        }
        Command::Migrate => {
            Database::prepare(&config::database_url()?).await?;
        }
        Command::Openapi => println!("{}", openapi::document()),
        Command::ResetLink { email } => {
            let pool = Database::prepare(&config::database_url()?).await?.pool(1);
            let site = config::Site::from_environment()?;
            println!("{}", auth::reset::link_for_operator(&pool, &site, &email).await?);
        }
        Command::InvitationLink { new } => {
            let pool = Database::prepare(&config::database_url()?).await?.pool(1);
            let site = config::Site::from_environment()?;
            println!("{}", auth::invitation::link(&pool, &site, &config::token_secret()?, new).await?);
        }
        Command::AfterRestore => {
            let database = Database::prepare(&config::database_url()?).await?;
            restore::mark(&database).await?;
            restore::finish(&database, &config::data_dir()?)
                .await?
                .iter()
                .for_each(|advice| println!("{advice}"));
        }
        Command::CloseWeeks => {
            let pool = Database::prepare(&config::database_url()?).await?.pool(1);
            println!("Team weeks closed: {}", org::job::close_weeks(&pool, &config::token_secret()?).await?);
        }
    }
    Ok(())
}

#[actix_web::main]
async fn main() -> ExitCode {
    match run(Arguments::parse().command.unwrap_or(Command::Serve)).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            // sqlx's errors end with their own cause.
            let mut causes: Vec<String> = error.chain().map(ToString::to_string).collect();
            causes.dedup_by(|cause, effect| effect.ends_with(cause.as_str()));
            eprintln!("burnout-server: {}", causes.join(": "));
            ExitCode::FAILURE
        }
    }
}
