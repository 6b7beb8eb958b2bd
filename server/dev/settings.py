"""Settings with defaults for a local machine. Production has none."""

import os

from nextbay.settings import ApiSettings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/nextbay_dev"
DEFAULT_JWT_SECRET = "development-secret-that-protects-nothing"


def load_settings(database_url: str | None = None) -> ApiSettings:
    return ApiSettings(
        database_url=database_url or os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL,
        jwt_secret=os.environ.get("JWT_SECRET") or DEFAULT_JWT_SECRET,
    )
