"""Configuration, read from environment variables with the upper-case field names."""

import math
import re

from pydantic import PositiveFloat, PositiveInt, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

POSTGRESQL_SCHEME = re.compile(r"^postgres(ql)?(\+psycopg)?://")


class Settings(BaseSettings):
    # database_url holds a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_timeout_seconds: PositiveFloat = 3
    lookup_deadline_seconds: PositiveFloat = 9
    extras_timeout_seconds: PositiveFloat = math.inf
    lookups_per_minute: PositiveInt = 60
    cors_origin_regex: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        if not POSTGRESQL_SCHEME.match(database_url):
            raise ValueError("must start with postgresql://")
        return POSTGRESQL_SCHEME.sub("postgresql+psycopg://", database_url)
