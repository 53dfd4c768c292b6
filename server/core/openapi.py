from typing import Any

API_ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "string"}},
        "retryAfterSeconds": {"type": "integer"},
        "attemptsLeft": {"type": "integer"},
    },
    "required": ["code", "message"],
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document the shared error body as the default response of every operation."""
    result["components"]["schemas"]["ApiError"] = API_ERROR_SCHEMA
    for path in result["paths"].values():
        for operation in path.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {
                    "application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}
                },
            }
    return result
