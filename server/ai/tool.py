"""What an AI tool declares, and what it may use while it runs."""

import json
import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import pydantic
from django.conf import settings
from pydantic.alias_generators import to_camel
from rest_framework import serializers

from accounts.models import User
from ai.chat import ChatRequest, complete_chat
from ai.documents import Document, extract_document
from ai.errors import JobError, JobErrorCode
from core.http import Deadline
from files.models import StoredFile

SHARED_RULES = (Path(__file__).parent / "prompts" / "shared_rules.md").read_text()
CODE_FENCE_PATTERN = re.compile(r"\A```\w*\n|\n```\Z")


class ResultModel(pydantic.BaseModel):
    """The base of results, and of the JSON that the model is asked for. Class names are global."""

    model_config = pydantic.ConfigDict(
        alias_generator=to_camel, populate_by_name=True, str_strip_whitespace=True
    )


ResultT = TypeVar("ResultT", bound=ResultModel)


def read_prompt(module_path: str, name: str = "prompt.md") -> str:
    """Read the Markdown prompt that lies beside `module_path`."""
    return Path(module_path).with_name(name).read_text(encoding="utf-8")


@dataclass(frozen=True)
class ToolContext:
    user: User
    input: dict[str, Any]
    file: StoredFile | None
    language: str
    deadline: Deadline
    publish_text: Callable[[str], None]

    def read_document(self) -> Document | None:
        return extract_document(self.file, self.deadline) if self.file else None

    def read_text_or_document(self) -> Document:
        return self.read_document() or Document(self.input["text"])

    def read_input_with_document(self) -> dict[str, Any]:
        document = self.read_document()
        return self.input | ({"document": document.text} if document else {})

    def require_file(self, *content_type_prefixes: str) -> StoredFile:
        if self.file is None or not self.file.content_type.startswith(content_type_prefixes):
            raise JobError(JobErrorCode.FILE_UNSUPPORTED)
        return self.file

    def stream_text(self, prompt: str, data: Mapping[str, Any]) -> str:
        """Return the model's text, showing it to the user as it arrives."""
        request = ChatRequest(self._add_rules(prompt), json.dumps(data, ensure_ascii=False))
        return complete_chat(request, deadline=self.deadline, on_text=self.publish_text)

    def generate_object(
        self,
        prompt: str,
        data: Mapping[str, Any],
        model_class: type[ResultT],
        jpeg_images: Sequence[bytes] = (),
    ) -> ResultT:
        """Return the model's answer, validated against `model_class`."""
        schema = model_class.model_json_schema()
        # llama.cpp enforces response_format but does not show the schema to the model.
        prompt = (
            f"{self._add_rules(prompt)}\nAnswer with JSON of this schema:\n{json.dumps(schema)}"
        )
        request = ChatRequest(prompt, json.dumps(data, ensure_ascii=False), jpeg_images, schema)
        answer = complete_chat(request, deadline=self.deadline)
        try:
            return model_class.model_validate_json(CODE_FENCE_PATTERN.sub("", answer))
        except pydantic.ValidationError as error:
            raise JobError(JobErrorCode.OUTPUT_INVALID) from error

    def _add_rules(self, prompt: str) -> str:
        return f"{prompt}\n{SHARED_RULES.format(language=dict(settings.LANGUAGES)[self.language])}"


@dataclass(frozen=True)
class ToolOutput:
    text: str
    result: ResultModel
    file: StoredFile | None = None


@dataclass(frozen=True)
class Tool:
    mini_app_id: str
    # Validators find whether the job has an attachment in `context["has_file"]`.
    input_serializer: type[serializers.Serializer]
    result_model: type[ResultModel]
    run: Callable[[ToolContext], ToolOutput]
    provider_setting: str = "CHAT_PROVIDER"
