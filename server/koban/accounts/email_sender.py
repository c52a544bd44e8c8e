import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from koban.settings import Settings

# Below the app's 10-second request timeout, so that the user sees the cause of a failure.
SEND_TIMEOUT_SECONDS = 8
# The replies to RCPT that concern the address (RFC 5321). Any other is temporary or concerns the operator's setup.
MAILBOX_ERROR_CODES = {501, 550, 551, 553}


class EmailDeliveryError(Exception):
    """The message omits the text of the SMTP reply, which may quote the recipient."""


class RecipientRefusedError(EmailDeliveryError):
    pass


async def send_email(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = _build_message(settings.mail_from, recipient, subject, body)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        error_class = RecipientRefusedError if reply_code in MAILBOX_ERROR_CODES else EmailDeliveryError
        raise error_class(f"RCPT was refused with code {reply_code}") from None
    except (aiosmtplib.SMTPException, OSError) as error:
        raise EmailDeliveryError(type(error).__name__) from None


def _build_message(sender: str, recipient: str, subject: str, body: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body)
    return message
