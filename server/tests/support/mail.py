"""A real SMTP server on loopback that keeps what it receives."""

import asyncio
import email
import email.policy
import re
from functools import partial

import pytest
from aiosmtpd.smtp import SMTP


class MailServer:
    def __init__(self, **smtp_options):
        self.messages = []
        self.refusals_by_recipient = {}
        self._create_protocol = partial(SMTP, self, hostname="localhost", **smtp_options)

    async def start(self, port=0):
        loop = asyncio.get_running_loop()
        self._server = await loop.create_server(self._create_protocol, "127.0.0.1", port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()

    def read_sign_in_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content())[0]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        if address in self.refusals_by_recipient:
            return self.refusals_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
async def mail_server(settings, monkeypatch):
    mail_server = MailServer()
    await mail_server.start()
    monkeypatch.setattr(settings, "smtp_port", mail_server.port)
    yield mail_server
    mail_server.stop()
