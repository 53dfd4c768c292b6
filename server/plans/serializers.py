from rest_framework import serializers

from plans.catalog import PlanId


class PlanSerializer(serializers.Serializer):
    id = serializers.ChoiceField(PlanId.values)
    miniAppIds = serializers.ListField(child=serializers.CharField(), source="mini_app_ids")
    monthlyAiCredits = serializers.IntegerField(source="monthly_ai_credits", allow_null=True)
    maxFamily = serializers.IntegerField(source="max_family")
