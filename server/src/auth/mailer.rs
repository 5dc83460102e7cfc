use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::code::CODE_LIFETIME;
use super::email::Email;

/// Covers the whole SMTP exchange; lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

/// Holds no text of an SMTP reply, because replies often quote the recipient.
#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("cannot build the message: {0}")]
    Message(#[from] lettre::error::Error),
    #[error("SMTP exchange timed out after {SEND_TIMEOUT:?}")]
    Timeout(#[from] tokio::time::error::Elapsed),
    #[error("SMTP server refused the message with status {0}")]
    Refused(smtp::response::Code),
    #[error("SMTP server sent a malformed or incomplete reply")]
    MalformedReply,
    #[error("SMTP transport failed: {0}")]
    Transport(smtp::Error),
}

impl From<smtp::Error> for MailError {
    fn from(error: smtp::Error) -> Self {
        match error.status() {
            Some(status) => Self::Refused(status),
            None if error.is_response() => Self::MalformedReply,
            None => Self::Transport(error),
        }
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not a valid smtp:// or smtps:// URL")?
            .build();
        Ok(Self { transport, sender })
    }

    pub(super) async fn send_code(&self, email: &Email, code: &str) -> Result<(), MailError> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(email.to_mailbox())
            .subject("Your Second Pour sign-in code")
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your sign-in code is {code}\n\n\
                 It works once, within {} minutes.\n\
                 If you did not ask for it, you can ignore this email.\n",
                CODE_LIFETIME.num_minutes()
            ))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}
