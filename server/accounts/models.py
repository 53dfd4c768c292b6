import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone

from plans.catalog import PlanId


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str) -> "User":
        user = self.model(email=email.lower(), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """Only staff have a password, for the admin site. App users sign in with a code."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=80, blank=True)
    # billing.services.update_user_plan writes these four. Read the plan through plans.access.
    plan_id = models.CharField(max_length=16, choices=PlanId, default=PlanId.FREE)
    renews_at = models.DateTimeField(null=True, blank=True, db_index=True)
    will_renew = models.BooleanField(default=False)
    subscription_store = models.CharField(max_length=16, blank=True)
    trial_ends_at = models.DateTimeField(null=True, blank=True)
    ai_credits_used = models.PositiveIntegerField(default=0)
    ai_credits_period_start = models.DateTimeField(null=True, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "email"

    objects = UserManager()


class SignInCode(models.Model):
    """The newest code sent to an address. An empty `code_hash` marks it as used."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64, blank=True)
    sent_at = models.DateTimeField(default=timezone.now, db_index=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return self.email


class DeviceToken(models.Model):
    token_hash = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    last_used_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Token of {self.user_id}"


class TrialGrant(models.Model):
    """A keyed hash of each address that has had a trial. It outlives the account."""

    email_hash = models.CharField(primary_key=True, max_length=64)

    def __str__(self) -> str:
        return self.email_hash
