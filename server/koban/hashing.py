"""Keyed hashes, which the database stores instead of emails, codes and client addresses."""

import hmac
import json

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, purpose: str, *parts: str) -> str:
    """Return the hexadecimal HMAC-SHA256 of `parts`. Hashes with a different `purpose` cannot be linked."""
    message = json.dumps([purpose, *parts]).encode()
    return hmac.digest(secret.get_secret_value().encode(), message, "sha256").hex()
