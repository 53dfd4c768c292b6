from django.contrib.admin.models import LogEntry
from django.db import transaction

from accounts.models import SignInCode, User
from families.models import Invite


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user`. Foreign keys cascade to the rest, and leave subscriptions without an owner."""
    SignInCode.objects.filter(email=user.email).delete()
    Invite.objects.filter(email=user.email).delete()
    LogEntry.objects.filter(object_id=str(user.id)).delete()
    user.delete()
