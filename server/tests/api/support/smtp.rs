use std::io;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use mailin::{Action, Handler, Response, SessionBuilder};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// The server refuses this recipient with a reply that quotes it, as real servers do.
pub const REFUSED_EMAIL: &str = "refused@example.com";

#[derive(Clone, Default)]
pub struct Mail {
    pub sender: String,
    pub recipients: Vec<String>,
    pub content: String,
}

pub struct SmtpServer {
    pub address: SocketAddr,
    inbox: Arc<Mutex<Vec<Mail>>>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let handler = MailHandler::default();
        let inbox = handler.inbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, handler.clone()));
            }
        });
        Self { address, inbox }
    }

    pub fn list_mail(&self) -> Vec<Mail> {
        self.inbox.lock().unwrap().clone()
    }

    pub fn read_latest_code(&self) -> String {
        let mail = self.list_mail().pop().expect("a mail should have arrived");
        let (_, rest) = mail.content.split_once("code is ").unwrap();
        rest.split_whitespace().next().unwrap().to_owned()
    }
}

async fn serve_connection(stream: TcpStream, handler: MailHandler) -> io::Result<()> {
    let mut session = SessionBuilder::new("localhost").build(stream.peer_addr()?.ip(), handler);
    let mut stream = BufReader::new(stream);
    let mut response = session.greeting();
    loop {
        stream.write_all(&response.buffer()?).await?;
        let mut line = Vec::new();
        if response.action == Action::Close || stream.read_until(b'\n', &mut line).await? == 0 {
            return Ok(());
        }
        response = session.process(&line);
    }
}

#[derive(Clone, Default)]
struct MailHandler {
    current_mail: Mail,
    inbox: Arc<Mutex<Vec<Mail>>>,
}

impl Handler for MailHandler {
    fn rcpt(&mut self, recipient: &str) -> Response {
        if recipient == REFUSED_EMAIL {
            return Response::custom(550, format!("<{recipient}> is unknown"));
        }
        mailin::response::OK
    }

    fn data_start(&mut self, _: &str, sender: &str, _: bool, recipients: &[String]) -> Response {
        self.current_mail = Mail {
            sender: sender.to_owned(),
            recipients: recipients.to_vec(),
            content: String::new(),
        };
        mailin::response::OK
    }

    fn data(&mut self, bytes: &[u8]) -> io::Result<()> {
        self.current_mail.content += &String::from_utf8_lossy(bytes);
        Ok(())
    }

    fn data_end(&mut self) -> Response {
        self.inbox.lock().unwrap().push(self.current_mail.clone());
        mailin::response::OK
    }
}
