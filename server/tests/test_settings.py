import pytest
from pydantic import ValidationError

from nextbay.settings import ApiSettings, SmtpSettings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://nextbay:database-password@localhost/nextbay",
    "JWT_SECRET": "s" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_PORT": "587",
    "SMTP_PASSWORD": "smtp-password",
    "MAIL_FROM": "nextbay@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_settings_come_from_the_environment():
    settings = ApiSettings()

    assert settings.database_url == ENVIRONMENT["DATABASE_URL"]
    assert settings.jwt_secret.get_secret_value() == ENVIRONMENT["JWT_SECRET"]


@pytest.mark.parametrize(
    ("settings_class", "name"),
    [
        (ApiSettings, "JWT_SECRET"),
        (ApiSettings, "DATABASE_URL"),
        (SmtpSettings, "SMTP_HOST"),
        (SmtpSettings, "SMTP_PORT"),
        (SmtpSettings, "MAIL_FROM"),
    ],
)
def test_setting_has_no_default(monkeypatch, settings_class, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        settings_class()


@pytest.mark.parametrize(
    ("name", "value"),
    [("JWT_SECRET", "s" * 31), ("DATABASE_URL", "mysql://a:password@localhost")],
)
def test_invalid_setting_is_refused_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        ApiSettings()

    assert value not in str(error.value)


@pytest.mark.parametrize("secret", ["database-password", "smtp-password", "s" * 32])
def test_repr_holds_no_secret(secret):
    assert secret not in f"{ApiSettings()!r} {SmtpSettings()!r}"


def test_smtp_is_encrypted_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY", raising=False)

    assert SmtpSettings().smtp_security == "starttls"
