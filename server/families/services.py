"""Family membership. Whatever takes a seat first locks the Family row."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from core.mail import send_template_mail
from core.rate_limits import consume_rate_limit
from families.models import Family, Invite, Membership
from plans.access import can_share_plan
from plans.catalog import PLANS

INVITE_LIFETIME = timedelta(days=7)
EXPIRED_INVITE_RETENTION = timedelta(days=30)
HOURLY_INVITES_PER_OWNER = 15


def find_family(user: User) -> Family | None:
    return Family.objects.select_related("owner").filter(memberships__user=user).first()


def list_received_invites(user: User) -> list[Invite]:
    """Return the invites that `user` can accept now."""
    invites = Invite.objects.filter_pending().filter(email=user.email)
    return [
        invite
        for invite in invites.select_related("family__owner")
        if can_share_plan(invite.family.owner)
    ]


def add_member(*, family: Family, user: User) -> None:
    membership, _ = Membership.objects.get_or_create(user=user, defaults={"family": family})
    if membership.family_id != family.id:
        raise ApiError(409, "already_in_family", "The user is a member of another family.")


@transaction.atomic
def create_invite(*, owner: User, email: str) -> Invite:
    """The mail is sent inside the transaction, so a failure frees the seat."""
    if not can_share_plan(owner):
        raise ApiError(403, "plan_required", "Inviting requires the user's own Premium plan.")
    family, _ = Family.objects.select_for_update().get_or_create(owner=owner)
    add_member(family=family, user=owner)

    pending_invites = Invite.objects.filter_pending().filter(family=family)
    if family.memberships.filter(user__email=email).exists():
        raise ApiError(409, "already_member", "The address belongs to a member of this family.")
    if pending_invites.filter(email=email).exists():
        raise ApiError(409, "already_invited", "The address has a pending invite.")
    if family.memberships.count() + pending_invites.count() >= PLANS[owner.plan_id].max_family:
        raise ApiError(409, "family_full", "Family is full")
    consume_rate_limit(key=f"invite:{owner.id}", limit=HOURLY_INVITES_PER_OWNER)

    invite, _ = Invite.objects.update_or_create(
        family=family,
        email=email,
        defaults={"expires_at": timezone.now() + INVITE_LIFETIME, "is_accepted": False},
    )
    send_template_mail(
        recipient=email,
        template="families/invite",
        context={"owner_email": owner.email, "email": email},
    )
    return invite


@transaction.atomic
def accept_invite(*, user: User, invite_id: UUID) -> None:
    family = get_object_or_404(Family.objects.select_for_update(of=["self"]), invites__id=invite_id)
    invite = get_object_or_404(family.invites, id=invite_id, email=user.email)
    if invite.is_accepted:
        return
    if timezone.now() >= invite.expires_at or not can_share_plan(family.owner):
        raise ApiError(409, "invite_expired", "The invite or the owner's plan has expired.")
    add_member(family=family, user=user)
    family.invites.filter(id=invite_id).update(is_accepted=True)


def delete_invite(*, user: User, invite_id: UUID) -> None:
    """The owner cancels an invite, or the invitee declines it."""
    invites = Invite.objects.filter(Q(family__owner=user) | Q(email=user.email), is_accepted=False)
    get_object_or_404(invites, id=invite_id).delete()


@transaction.atomic
def remove_member(*, user: User, member_id: UUID) -> None:
    """The owner removes a member, or a member leaves. An owner who leaves dissolves the family."""
    memberships = Membership.objects.filter(Q(family__owner=user) | Q(user=user))
    membership = get_object_or_404(memberships, user_id=member_id)
    family = membership.family
    if member_id == family.owner_id:
        family.delete()
    else:
        family.invites.filter(email=membership.user.email).delete()
        membership.delete()


def delete_expired_invites() -> None:
    cutoff = timezone.now() - EXPIRED_INVITE_RETENTION
    Invite.objects.filter(is_accepted=False, expires_at__lte=cutoff).delete()
