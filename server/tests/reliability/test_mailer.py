import asyncio
import smtplib
import ssl
import subprocess
from email.message import EmailMessage

import pytest

from tests.support.smtp_server import run_smtp_server

LOGIN = {"smtp_username": "nextbay", "smtp_password": "smtp password"}


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    def create_tls_context(subject_name="IP:127.0.0.1", *, is_trusted=True):
        command = (
            "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
            f" -subj /CN=test -addext subjectAltName={subject_name}"
        )
        subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
        return context

    return create_tls_context


async def send_message(mailer):
    message = EmailMessage()
    message["To"] = "ana@example.com"
    message.set_content("Body")
    await asyncio.to_thread(mailer.send_message, message)


async def test_message_gets_the_sender_and_an_id_in_its_domain(smtp_server):
    await send_message(smtp_server.create_mailer())

    [message] = smtp_server.messages
    assert message["From"] == "Nextbay <nextbay@example.com>"
    assert message["Message-ID"].endswith("@example.com>")


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_server_with_a_trusted_certificate_gets_login_and_message(
    create_tls_context, security
):
    async with run_smtp_server(security, create_tls_context()) as server:
        await send_message(server.create_mailer(security, **LOGIN))

    assert server.logins == [("nextbay", "smtp password")]
    assert server.recipients == ["ana@example.com"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
@pytest.mark.parametrize(
    "certificate",
    [{"is_trusted": False}, {"subject_name": "DNS:other.example.com"}],
    ids=["untrusted", "other_host"],
)
async def test_invalid_certificate_is_refused_before_the_login(
    create_tls_context, security, certificate
):
    async with run_smtp_server(security, create_tls_context(**certificate)) as server:
        with pytest.raises(ssl.SSLCertVerificationError):
            await send_message(server.create_mailer(security, **LOGIN))

    assert (server.logins, server.messages) == ([], [])


async def test_server_without_starttls_gets_nothing_in_clear_text(smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_message(smtp_server.create_mailer("starttls", **LOGIN))

    assert (smtp_server.logins, smtp_server.messages) == ([], [])
