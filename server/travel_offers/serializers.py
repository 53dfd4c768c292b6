from datetime import timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

AIRPORT_CODES_PATTERN = r"^[A-Z]{3}(,[A-Z]{3}){0,5}\Z"


class TripQuerySerializer(serializers.Serializer[Any]):
    startDate = serializers.DateField(source="start_date")
    adults = serializers.IntegerField(min_value=1, max_value=6)
    currency = serializers.RegexField(r"^[A-Z]{3}\Z")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # The client's date can be one day behind UTC.
        if attrs["start_date"] < timezone.now().date() - timedelta(days=1):
            raise serializers.ValidationError({"startDate": "startDate is in the past."})
        if attrs.get("end_date", attrs["start_date"]) < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate is before startDate."})
        return attrs


class FlightQuerySerializer(TripQuerySerializer):
    origin = serializers.RegexField(AIRPORT_CODES_PATTERN, help_text="Comma-separated IATA codes.")
    destination = serializers.RegexField(AIRPORT_CODES_PATTERN)
    endDate = serializers.DateField(
        source="end_date", required=False, help_text="Omitted for a one-way trip."
    )


class HotelQuerySerializer(TripQuerySerializer):
    destination = serializers.CharField(max_length=100)
    endDate = serializers.DateField(source="end_date")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] == attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate must be after startDate."})
        return super().validate(attrs)


class FlightOfferSerializer(serializers.Serializer[Any]):
    price = serializers.CharField(help_text="A decimal in the requested currency.")
    airlines = serializers.ListField(child=serializers.CharField())
    origin = serializers.CharField()
    destination = serializers.CharField()
    departsAt = serializers.CharField(source="departs_at", help_text="YYYY-MM-DD HH:mm at origin.")
    arrivesAt = serializers.CharField(
        source="arrives_at", help_text="YYYY-MM-DD HH:mm at destination."
    )
    durationMinutes = serializers.IntegerField(source="duration_minutes")
    stopCount = serializers.IntegerField(source="stop_count")
    url = serializers.CharField(allow_null=True, help_text="Always HTTPS.")


class HotelOfferSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    price = serializers.CharField(help_text="Per night, a decimal in the requested currency.")
    totalPrice = serializers.CharField(source="total_price", allow_null=True)
    rating = serializers.FloatField(allow_null=True)
    starCount = serializers.IntegerField(source="star_count", allow_null=True)
    url = serializers.CharField(allow_null=True, help_text="Always HTTPS.")
