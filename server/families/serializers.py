from rest_framework import serializers

from accounts.serializers import LowercaseEmailField
from families.models import InviteStatus


class CreateInviteSerializer(serializers.Serializer):
    email = LowercaseEmailField()


class FamilyMemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.CharField(source="display_name")


class InviteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    status = serializers.ChoiceField(InviteStatus.values)
    expiresAt = serializers.DateTimeField(source="expires_at")


class ReceivedInviteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    owner = FamilyMemberSerializer(source="family.owner")
    expiresAt = serializers.DateTimeField(source="expires_at")


class FamilySerializer(serializers.Serializer):
    id = serializers.UUIDField(allow_null=True, help_text="Null when the user has no family.")
    ownerId = serializers.UUIDField(allow_null=True)
    isActive = serializers.BooleanField(help_text="Whether the owner's plan is being shared.")
    memberIds = serializers.ListField(child=serializers.UUIDField())
    members = FamilyMemberSerializer(many=True, help_text="The owner is first.")
    invites = InviteSerializer(many=True, help_text="Empty except for the owner.")
    receivedInvites = ReceivedInviteSerializer(many=True)
