from typing import Any, cast

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from pydantic.alias_generators import to_pascal
from rest_framework import serializers

from ai.errors import JobErrorCode
from ai.models import AiJob, JobStatus
from ai.tool import Tool
from ai.tools import TOOLS


class JobEnvelopeSerializer(serializers.Serializer):
    """The members of a job request that do not depend on the tool."""

    miniAppId = serializers.ChoiceField(list(TOOLS))
    input = serializers.DictField()
    fileKey = serializers.UUIDField(required=False, allow_null=True)


class JobSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    miniAppId = serializers.CharField(source="mini_app_id")
    input = serializers.JSONField()
    fileKey = serializers.UUIDField(source="file_key", allow_null=True)
    status = serializers.ChoiceField(JobStatus.values)
    output = serializers.CharField(allow_null=True)
    result = serializers.JSONField(allow_null=True)
    outputFileKey = serializers.UUIDField(source="output_file_key", allow_null=True)
    errorCode = serializers.ChoiceField(JobErrorCode.values, source="error_code", allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at")

    def to_representation(self, instance: AiJob) -> dict[str, Any]:
        data = super().to_representation(instance)
        return data | {"output": instance.output or None, "errorCode": instance.error_code or None}


def derive_serializer(base: type, tool: Tool, suffix: str, **fields: serializers.Field) -> type:
    name = f"{to_pascal(tool.mini_app_id.replace('-', '_'))}{suffix}Serializer"
    mini_app_id = serializers.ChoiceField([tool.mini_app_id])
    return type(name, (base,), {"__doc__": "", "miniAppId": mini_app_id, **fields})


def derive_job_serializer(tool: Tool) -> type:
    # drf-spectacular accepts pydantic models, although its annotations omit them.
    @extend_schema_field(cast(Any, tool.result_model))
    class ResultField(serializers.JSONField):
        pass

    return derive_serializer(
        JobSerializer,
        tool,
        "Job",
        input=tool.input_serializer(),
        result=ResultField(allow_null=True),
    )


REQUEST_SERIALIZERS: dict[str, Any] = {
    mini_app_id: derive_serializer(
        JobEnvelopeSerializer, tool, "CreateJob", input=tool.input_serializer()
    )
    for mini_app_id, tool in TOOLS.items()
}

# For OpenAPI only: unions that type `input` and `result` per tool.
JOB_REQUEST_SCHEMA = PolymorphicProxySerializer("CreateAiJob", REQUEST_SERIALIZERS, "miniAppId")
JOB_SCHEMA = PolymorphicProxySerializer(
    "AiJob", {key: derive_job_serializer(tool) for key, tool in TOOLS.items()}, "miniAppId"
)


def validate_job_request(data: Any) -> dict[str, Any]:
    envelope = JobEnvelopeSerializer(data=data)
    envelope.is_valid(raise_exception=True)
    context = {"has_file": bool(envelope.validated_data.get("fileKey"))}
    request = REQUEST_SERIALIZERS[envelope.validated_data["miniAppId"]](data=data, context=context)
    request.is_valid(raise_exception=True)
    # `data` holds the input's JSON form, in which dates and decimals are strings.
    return envelope.validated_data | {"input": request.data["input"]}
