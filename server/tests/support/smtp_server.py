"""A loopback SMTP server that records messages, and can refuse them or delay its reply."""

import asyncio
import base64
import email
import email.policy
import re
from contextlib import asynccontextmanager, closing, suppress

from nextbay.mailer import SmtpMailer
from nextbay.settings import SmtpSettings


class SmtpServer:
    def __init__(self, starttls_context):
        self.port = None
        self.messages = []
        self.recipients = []
        self.logins = []
        self.refused_recipients = set()
        self.is_available = True
        # While this is clear, a received message is recorded but not acknowledged.
        self.can_acknowledge = asyncio.Event()
        self.can_acknowledge.set()
        self._starttls_context = starttls_context

    def create_mailer(self, smtp_security="none", **settings):
        return SmtpMailer(
            SmtpSettings(
                smtp_host="127.0.0.1",
                smtp_port=self.port,
                smtp_security=smtp_security,
                mail_from="Nextbay <nextbay@example.com>",
                **settings,
            )
        )

    async def handle_connection(self, reader, writer):
        with closing(writer), suppress(OSError, asyncio.IncompleteReadError):
            writer.write(b"220 ready\r\n" if self.is_available else b"421 unavailable\r\n")
            while line := await reader.readline():
                reply = await self._handle_command(line.decode().strip(), reader, writer)
                writer.write(reply.encode())

    async def _handle_command(self, command, reader, writer):
        match command.split()[0].upper():
            case "EHLO":
                extension = "250-STARTTLS\r\n" if self._starttls_context else ""
                return f"250-localhost\r\n{extension}250 AUTH PLAIN\r\n"
            case "STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self._starttls_context)
                return ""
            case "AUTH":
                _, username, password = base64.b64decode(command.split()[2]).decode().split("\0")
                self.logins.append((username, password))
                return "235 authenticated\r\n"
            case "RCPT":
                recipient = re.search("<(.*)>", command)[1]
                if recipient in self.refused_recipients:
                    return f"550 <{recipient}> is unknown\r\n"
                self.recipients.append(recipient)
            case "DATA":
                writer.write(b"354 continue\r\n")
                data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                if not data.isascii():
                    return "554 8BITMIME is not supported\r\n"
                self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
                await self.can_acknowledge.wait()
            case "QUIT":
                return "221 closing\r\n"
        return "250 OK\r\n"


@asynccontextmanager
async def run_smtp_server(security="none", tls_context=None):
    server = SmtpServer(tls_context if security == "starttls" else None)
    listener = await asyncio.start_server(
        server.handle_connection, "127.0.0.1", 0, ssl=tls_context if security == "tls" else None
    )
    server.port = listener.sockets[0].getsockname()[1]
    try:
        yield server
    finally:
        server.can_acknowledge.set()
        listener.close()
