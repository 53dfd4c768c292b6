from datetime import datetime

from django.db import models
from django.utils import timezone

from accounts.models import User
from plans.catalog import PlanId

# The same product ids are set up in both stores.
PLAN_ID_BY_PRODUCT_ID = {
    f"app.sundry.{plan_id}.monthly": plan_id for plan_id in PlanId.values if plan_id != PlanId.FREE
}


class Subscription(models.Model):
    """The newest verified state of one store subscription.

    It outlives a deleted account, without an owner, so that a refund still stops a Restore.
    """

    user = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="subscriptions"
    )
    store = models.CharField(max_length=16)
    # Apple's originalTransactionId, or Play's purchase token.
    store_id = models.CharField(max_length=1024)
    plan_id = models.CharField(max_length=16, choices=PlanId)
    expires_at = models.DateTimeField(db_index=True)
    grace_ends_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField(default=True)
    # Refunded, upgraded, paused or on hold: no access, whatever `expires_at` says.
    is_revoked = models.BooleanField(default=False)
    # Play only: a newer purchase token took over. This is final.
    is_replaced = models.BooleanField(default=False)
    # The store's messages arrive in any order. These three order them.
    purchased_at = models.DateTimeField()
    reported_at = models.DateTimeField()
    renewal_reported_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "store_id"], name="unique_store_subscription")
        ]

    def __str__(self) -> str:
        return f"Subscription {self.pk}"

    @property
    def access_ends_at(self) -> datetime:
        return max(self.expires_at, self.grace_ends_at or self.expires_at)

    @property
    def is_active(self) -> bool:
        return not self.is_revoked and not self.is_replaced and timezone.now() < self.access_ends_at
