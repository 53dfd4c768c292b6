"""The address and credentials of one operator-configured provider."""

from dataclasses import dataclass, field
from typing import Self

import environ


@dataclass(frozen=True)
class ProviderSettings:
    url: str = ""
    api_key: str = field(default="", repr=False)
    model: str = ""

    @classmethod
    def read_environment(cls, env: environ.Env, prefix: str) -> Self:
        """Read `<prefix>_API_URL`, `<prefix>_API_KEY` and `<prefix>_MODEL`."""
        return cls(
            url=env.str(f"{prefix}_API_URL", default="").rstrip("/"),
            api_key=env.str(f"{prefix}_API_KEY", default=""),
            model=env.str(f"{prefix}_MODEL", default=""),
        )

    def build_bearer_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.api_key}"} if self.api_key else {}
