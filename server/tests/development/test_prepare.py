import asyncpg
import pytest

from dev.prepare import exit_on_setup_error


@pytest.mark.parametrize(
    ("error", "expected_instruction"),
    [
        (ConnectionRefusedError(), "Start it, or set DATABASE_URL"),
        (asyncpg.InvalidPasswordError(), "Set DATABASE_URL to one that it accepts"),
        (asyncpg.InsufficientPrivilegeError(), "ALTER ROLE ana CREATEDB CREATEROLE"),
    ],
)
def test_database_error_exits_with_an_instruction(monkeypatch, error, expected_instruction):
    monkeypatch.setenv("DATABASE_URL", "postgresql://ana:secret@localhost/nextbay")

    with pytest.raises(SystemExit, match=expected_instruction), exit_on_setup_error():
        raise error


def test_exit_message_hides_the_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://ana:secret@localhost/nextbay")

    with pytest.raises(SystemExit) as exit_info, exit_on_setup_error():
        raise ConnectionRefusedError

    assert "secret" not in exit_info.value.code
