"""Settings, read from environment variables with the same names in upper case."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int
    mail_from: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
