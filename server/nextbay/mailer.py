"""Mail delivery over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import make_msgid, parseaddr
from typing import Protocol

from nextbay.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise OSError. Blocks the calling thread."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
        message["From"] = settings.mail_from
        message["Message-ID"] = make_msgid(domain=sender_domain)
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
