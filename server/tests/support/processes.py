"""Runs `koban` commands as an operator does: in their own processes, configured by environment variables."""

import os
import socket
import subprocess
import sys
from pathlib import Path

from pydantic import SecretStr

from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def build_environment(settings):
    environment = {}
    for name, value in settings:
        plain_value = value.get_secret_value() if isinstance(value, SecretStr) else value
        environment[name.upper()] = "" if plain_value is None else str(plain_value)
    return environment


class ServerProcess:
    def __init__(self, python_arguments, settings, log_path):
        self.url = None
        self._log_path = log_path
        with log_path.open("w") as log_file:
            self.popen = subprocess.Popen(
                [sys.executable, *python_arguments],
                cwd=SERVER_DIRECTORY,
                env=os.environ | build_environment(settings),
                stdout=log_file,
                stderr=log_file,
            )

    @property
    def is_running(self):
        return self.popen.poll() is None

    def read_log(self):
        return self._log_path.read_text()

    async def wait_for_exit(self):
        await wait_until(lambda: not self.is_running)
        return self.popen.returncode

    def kill(self):
        self.popen.kill()
        self.popen.wait()
