"""Settings, read from environment variables of the same name in upper case. No secret has a default."""

from typing import Annotated, Literal, Self, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, Field, NonNegativeInt, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from koban.schemas import Address

MIN_SECRET_LENGTH = 32


def normalize_private_key(private_key: SecretStr) -> SecretStr:
    digits = private_key.get_secret_value().strip().lower().removeprefix("0x")
    if len(digits) != 64 or not set(digits) <= set("0123456789abcdef"):
        raise ValueError("a private key must be 64 hexadecimal digits")
    return SecretStr(f"0x{digits}")


Secret = Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
PrivateKey = Annotated[SecretStr, AfterValidator(normalize_private_key)]
RpcUrl = Annotated[str, Field(pattern="^https?://.+")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern="^postgres(ql)?://", repr=False)


class NodeSettings(EnvironmentSettings):
    node_url: RpcUrl = Field(repr=False)
    broadcast_url: RpcUrl | None = Field(default=None, repr=False)
    relay_retention_seconds: PositiveInt = 300
    chain_id: PositiveInt = 1
    block_poll_interval_seconds: PositiveFloat = 0.25
    max_block_age_seconds: PositiveInt = 60


class Settings(DatabaseSettings, NodeSettings):
    """The settings of an API process."""

    settlement_address: Address
    session_secret: Secret
    hash_secret: Secret

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    min_order_value_usd: NonNegativeInt = 20
    executor_reserve_wei: NonNegativeInt = 10**17
    treasury_reserve_wei: NonNegativeInt = 10**17
    max_gas_stipend_wei: NonNegativeInt = 10**16

    requests_per_minute: PositiveInt = 12_000
    max_socket_count: PositiveInt = 10_000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"


class WorkerSettings(Settings):
    """The settings of a worker, the only process that holds the operator's keys."""

    executor_private_key: PrivateKey
    treasury_private_key: PrivateKey
    max_fee_per_gas_wei: PositiveInt = 500 * 10**9

    @model_validator(mode="after")
    def check_keys_differ(self) -> Self:
        if self.executor_private_key == self.treasury_private_key:
            raise ValueError("EXECUTOR_PRIVATE_KEY and TREASURY_PRIVATE_KEY must differ")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


SettingsDep = Annotated[Settings, Depends(get_settings)]
