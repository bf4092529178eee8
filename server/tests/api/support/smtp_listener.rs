use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

/// An SMTP server on loopback. It refuses the recipient `REFUSED_ADDRESS`.
pub struct SmtpListener {
    pub url: String,
    /// Each accepted message, with its headers.
    pub messages: UnboundedReceiver<String>,
}

impl SmtpListener {
    pub const REFUSED_ADDRESS: &str = "refused@example.com";

    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, messages }
    }
}

async fn serve_connection(
    stream: TcpStream,
    sender: UnboundedSender<String>,
) -> anyhow::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message.push(line);
            }
            sender.send(message.join("\n"))?;
        }
        let reply = if command.contains(SmtpListener::REFUSED_ADDRESS) {
            format!("550 no mailbox for {command}\r\n")
        } else {
            "250 ok\r\n".to_owned()
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
