"""Serializer parts that several tools share."""

from typing import Any

from rest_framework import serializers


def build_optional_text(max_length: int) -> serializers.CharField:
    return serializers.CharField(max_length=max_length, allow_blank=True, default="")


def build_choice(*choices: str) -> serializers.ChoiceField:
    """The first choice is the default."""
    return serializers.ChoiceField(choices, default=choices[0])


def build_currency() -> serializers.RegexField:
    return serializers.RegexField(r"^[A-Z]{3}$", default="USD")


class TextOrFileSerializer(serializers.Serializer):
    text = build_optional_text(200_000)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if bool(attrs["text"]) == self.context["has_file"]:
            raise serializers.ValidationError({"text": "Send exactly one of text and fileKey."})
        return attrs


class FileRequiredSerializer(serializers.Serializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not self.context["has_file"]:
            raise serializers.ValidationError("fileKey is required.")
        return attrs
