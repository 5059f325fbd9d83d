//! The three messages that the server sends, as plain text.

use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp::{self, extension::ClientId},
};

use crate::{
    auth::Email,
    config::{MailConfig, Site},
    error::{ApiError, ApiResult},
    http::separate_wait,
};

/// Under the ten seconds for which the app waits.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);

pub enum Mail {
    SignUpCode { code: String, minutes: i32 },
    AlreadyRegistered { site_url: String },
    ResetLink { link: String, minutes: i32 },
}

impl Mail {
    fn subject_and_text(self) -> (&'static str, String) {
        match self {
            Self::SignUpCode { code, minutes } => (
                "Your sign-up code",
                format!(
                    "Your code is {code}\n\nEnter it in the app within {minutes} minutes to create your account.\n\n\
                     If you did not ask for it, you can ignore this message.\n"
                ),
            ),
            Self::AlreadyRegistered { site_url } => (
                "You already have an account",
                format!(
                    "Someone asked to create an account with this address, which already has one.\n\n\
                     If that was you, sign in, or ask for a new password, at\n{site_url}\n\n\
                     If it was not, you can ignore this message. Nothing has changed.\n"
                ),
            ),
            Self::ResetLink { link, minutes } => (
                "Choose a new password",
                format!(
                    "Open this link within {minutes} minutes to choose a new password:\n\n{link}\n\n\
                     If you did not ask for it, you can ignore this message. Nothing has changed.\n"
                ),
            ),
        }
    }
}

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl Mailer {
    pub fn new(config: &MailConfig, site: &Site) -> anyhow::Result<Self> {
        let from: Mailbox = config.from.parse().context("MAIL_FROM is not valid")?;
        let mut transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not valid")?;
        // Relays refuse the library's greeting, `[127.0.0.1]`. A path in SMTP_URL overrides ours.
        if url::Url::parse(&config.smtp_url)?.path().len() <= 1 {
            transport =
                transport.hello_name(ClientId::Domain(site.domain().unwrap_or(from.email.domain()).into()));
        }
        Ok(Self { transport: transport.build(), from })
    }

    pub async fn send(&self, to: &Email, mail: Mail) -> ApiResult<()> {
        let bad_address = || {
            ApiError::invalid(
                "email",
                "Mail cannot be sent to this address. Check it for a typo, or use another.",
            )
        };
        let (subject, text) = mail.subject_and_text();
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, to.address().clone()))
            .subject(subject)
            .message_id(Some(format!("<{}@{}>", uuid::Uuid::new_v4(), self.from.email.domain())))
            .header(ContentType::TEXT_PLAIN)
            .body(text)
            .map_err(|_| bad_address())?;
        match separate_wait(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) if is_about_recipient(&error, to) => {
                tracing::warn!(code = error.status().map(u16::from), "the mail server refused an address");
                Err(bad_address())
            }
            // A mail server's reply tends to quote the recipient, so only its code is logged.
            Ok(Err(error)) => Err(match error.status() {
                Some(code) => ApiError::unavailable(format_args!("the mail server answered {code}")),
                None => ApiError::unavailable(format_args!("cannot send mail: {error}")),
            }),
            Err(_) => Err(ApiError::unavailable("the mail server did not answer")),
        }
    }
}

fn is_about_recipient(error: &smtp::Error, to: &Email) -> bool {
    // Enhanced codes (RFC 3463) that blame the sender's address, a sending quota, or policy such as relaying.
    let blames_us =
        [" 5.1.7 ", " 5.1.8 ", " 5.4.5 ", " 5.7."].iter().any(|code| error.to_string().contains(code));
    match error.status().map(u16::from) {
        Some(code) => matches!(code, 501 | 550 | 551 | 553 | 556) && !blames_us,
        // The mail server takes only ASCII addresses.
        None => error.is_client() && !to.as_str().is_ascii(),
    }
}
