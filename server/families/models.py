import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class Family(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.OneToOneField(User, on_delete=models.CASCADE, related_name="owned_family")

    def __str__(self) -> str:
        return f"Family of {self.owner_id}"


class Membership(models.Model):
    """The owner has one too, so that the primary key keeps every user in one family at most."""

    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="membership"
    )
    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="memberships")
    joined_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Membership of {self.user_id}"


class InviteStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    EXPIRED = "expired"


class InviteQuerySet(models.QuerySet["Invite"]):
    def filter_pending(self) -> "InviteQuerySet":
        return self.filter(is_accepted=False, expires_at__gt=timezone.now())


class Invite(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    family = models.ForeignKey(Family, on_delete=models.CASCADE, related_name="invites")
    email = models.EmailField(db_index=True)
    expires_at = models.DateTimeField()
    is_accepted = models.BooleanField(default=False)

    objects = InviteQuerySet.as_manager()

    class Meta:
        ordering = ["expires_at"]
        constraints = [
            models.UniqueConstraint(fields=["family", "email"], name="unique_invite_email")
        ]

    def __str__(self) -> str:
        return f"Invite {self.id}"

    @property
    def status(self) -> str:
        if self.is_accepted:
            return InviteStatus.ACCEPTED
        return InviteStatus.PENDING if timezone.now() < self.expires_at else InviteStatus.EXPIRED
