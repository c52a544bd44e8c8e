import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from koban.accounts.email_sender import EmailDeliveryError, send_email
from tests.support.mail import MailServer

RECIPIENT = "trader@example.com"
USERNAME, PASSWORD = "koban", "smtp-password"
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    " -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
)


def authenticate_client(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def trusted_certificate(certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))


@pytest.fixture
async def submission_server(certificate_directory):
    """A mail server that requires STARTTLS and then a password."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_directory / "certificate.pem", certificate_directory / "key.pem")
    server = MailServer(
        tls_context=tls_context, require_starttls=True, auth_required=True, authenticator=authenticate_client
    )
    await server.start()
    yield server
    server.stop()


@pytest.fixture
def submit_email(settings, submission_server):
    async def submit_email(password=PASSWORD):
        overrides = {
            "smtp_port": submission_server.port,
            "smtp_security": "starttls",
            "smtp_username": USERNAME,
            "smtp_password": SecretStr(password),
        }
        await send_email(settings.model_copy(update=overrides), recipient=RECIPIENT, subject="Subject", body="Body")

    return submit_email


async def test_email_is_sent_with_starttls_and_a_password(submission_server, submit_email, trusted_certificate):
    await submit_email()

    assert [message["To"] for message in submission_server.messages] == [RECIPIENT]


async def test_wrong_password_fails_the_delivery(submit_email, trusted_certificate):
    with pytest.raises(EmailDeliveryError, match="SMTPAuthenticationError"):
        await submit_email(password="wrong-password")


async def test_untrusted_certificate_fails_the_delivery(submission_server, submit_email):
    with pytest.raises(EmailDeliveryError):
        await submit_email()

    assert submission_server.messages == []
