from datetime import date, datetime
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from families.services import find_family, list_received_invites
from plans.access import find_sharing_owner, get_effective_plan, get_own_plan_id
from plans.catalog import PlanId
from plans.credits import get_credits_used, get_period_end, get_period_start


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SendCodeSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()


class UpdateUserSerializer(serializers.Serializer):
    displayName = serializers.CharField(source="display_name", max_length=80, allow_blank=True)


class UserSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.CharField(source="display_name")
    planId = serializers.SerializerMethodField("get_plan_id")
    effectivePlanId = serializers.SerializerMethodField("get_effective_plan_id")
    renewsAt = serializers.DateTimeField(source="renews_at", allow_null=True)
    willRenew = serializers.BooleanField(source="will_renew")
    subscriptionStore = serializers.CharField(
        source="subscription_store", help_text="`apple`, `google`, or empty."
    )
    trialEndsAt = serializers.DateTimeField(source="trial_ends_at", allow_null=True)
    familyId = serializers.SerializerMethodField("get_family_id")
    familyRenewsAt = serializers.SerializerMethodField("get_family_renews_at")
    hasFamilyInvite = serializers.SerializerMethodField("has_family_invite")
    monthlyAiCredits = serializers.SerializerMethodField("get_monthly_ai_credits")
    aiCreditsUsed = serializers.SerializerMethodField("get_ai_credits_used")
    aiCreditsPeriodStart = serializers.SerializerMethodField("get_ai_credits_period_start")
    aiCreditsResetAt = serializers.SerializerMethodField("get_ai_credits_reset_at")
    createdAt = serializers.DateTimeField(source="created_at")

    @extend_schema_field(serializers.ChoiceField(PlanId.values))
    def get_plan_id(self, user: User) -> str:
        return get_own_plan_id(user)

    @extend_schema_field(serializers.ChoiceField(PlanId.values))
    def get_effective_plan_id(self, user: User) -> str:
        return get_effective_plan(user).id

    def get_family_id(self, user: User) -> UUID | None:
        family = find_family(user)
        return family.id if family else None

    def get_family_renews_at(self, user: User) -> datetime | None:
        """The end of the family owner's paid period, while that plan is shared."""
        owner = find_sharing_owner(user)
        return owner.renews_at if owner else None

    def has_family_invite(self, user: User) -> bool:
        return bool(list_received_invites(user))

    def get_monthly_ai_credits(self, user: User) -> int | None:
        return get_effective_plan(user).monthly_ai_credits

    def get_ai_credits_used(self, user: User) -> int:
        return get_credits_used(user)

    def get_ai_credits_period_start(self, user: User) -> date:
        return get_period_start(user).date()

    def get_ai_credits_reset_at(self, user: User) -> datetime:
        return get_period_end(user)
