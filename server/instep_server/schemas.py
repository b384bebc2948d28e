from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL returns timestamps in the time zone of its own configuration.
UtcDatetime = Annotated[datetime, AfterValidator(lambda value: value.astimezone(UTC))]


class ApiModel(BaseModel):
    """A JSON body: snake_case in Python and camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
