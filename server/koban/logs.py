"""JSON logs on standard error that contain no email, address, amount, code or token."""

import logging
import re
import sys
import traceback
from pathlib import Path
from typing import Any

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

REDACTED = "[redacted]"
SENSITIVE_PATTERN = re.compile(
    r"""
    (?<!\S)\S*(?:@|://)\S*                  # emails and URLs
    | 0x[0-9a-f]+                           # addresses, hashes and calldata
    | (?:[0-9a-f]{0,4}:){2,}[0-9a-f.]*      # IPv6 addresses
    | (?<![\w.-])[\w.-]*?(?:\d{4}|\d\.\d|[a-z0-9]{32})[\w.-]*  # amounts, sign-in codes, IPv4 addresses and tokens
    """,
    re.IGNORECASE | re.VERBOSE,
)
# The fields that may hold text from a library or from the node. Every other field is chosen by the server's own code.
FREE_TEXT_FIELDS = ("reason", "message")


def redact_free_text(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    for field in FREE_TEXT_FIELDS:
        if field in event:
            event[field] = SENSITIVE_PATTERN.sub(REDACTED, str(event[field]))
    return event


def describe_exceptions(exc_info: ExcInfo) -> list[dict[str, Any]]:
    """Return the type and frames of an exception and its causes. Messages are omitted, since they quote values."""
    descriptions = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = [
            f"{'/'.join(Path(frame.filename).parts[-2:])}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
        descriptions.append({"type": type(error).__name__, "frames": frames})
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__
    return descriptions


def label_library_record(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    return {**event, "event": "library_message", "logger": event["_record"].name, "message": event["event"]}


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        redact_free_text,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exceptions),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )

    # Below WARNING, libraries log URLs, client addresses and payloads.
    formatter_class = structlog.stdlib.ProcessorFormatter
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        formatter_class(processors=[label_library_record, formatter_class.remove_processors_meta, *processors])
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
