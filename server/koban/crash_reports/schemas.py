from typing import Annotated

from pydantic import AfterValidator, Field

from koban.schemas import ApiModel

REPLACEMENT_CHARACTER = "\ufffd"


def replace_unprintable_characters(text: str) -> str:
    """PostgreSQL cannot store NUL, and escape sequences would reach the operator's terminal."""
    return "".join(
        character if character.isprintable() or character in "\n\t" else REPLACEMENT_CHARACTER for character in text
    )


Printable = AfterValidator(replace_unprintable_characters)


class CrashReportCreate(ApiModel):
    """The app removes addresses, amounts, keys and phrases before it sends a report."""

    error_name: Annotated[str, Field(max_length=100), Printable]
    message: Annotated[str, Field(max_length=1_000), Printable]
    stack: Annotated[str, Field(max_length=8_000), Printable]
    component_stack: Annotated[str, Field(max_length=8_000), Printable]
    app_version: Annotated[str, Field(max_length=50), Printable]
    platform: Annotated[str, Field(max_length=20), Printable]
    os_version: Annotated[str, Field(max_length=50), Printable]
    device_model: Annotated[str, Field(max_length=100), Printable]
