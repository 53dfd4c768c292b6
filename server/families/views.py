from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from core.views import AuthenticatedView, validate_data
from families import services
from families.models import Invite
from families.serializers import CreateInviteSerializer, FamilySerializer, InviteSerializer
from plans.access import can_share_plan


class FamilyView(AuthenticatedView):
    @extend_schema(operation_id="getFamily", responses=FamilySerializer)
    def get(self, request: Request) -> Response:
        family = services.find_family(self.user)
        members = User.objects.filter(membership__family=family) if family else User.objects.none()
        members = members.order_by("membership__joined_at")
        data = {
            "id": family and family.id,
            "ownerId": family and family.owner_id,
            "isActive": family is not None and can_share_plan(family.owner),
            "memberIds": [member.id for member in members],
            "members": members,
            "invites": Invite.objects.filter(family__owner=self.user),
            "receivedInvites": services.list_received_invites(self.user),
        }
        return Response(FamilySerializer(data).data)


class InviteListView(AuthenticatedView):
    @extend_schema(
        operation_id="createInvite",
        request=CreateInviteSerializer,
        responses={201: InviteSerializer},
    )
    def post(self, request: Request) -> Response:
        email = validate_data(CreateInviteSerializer, request.data)["email"]
        invite = services.create_invite(owner=self.user, email=email)
        return Response(InviteSerializer(invite).data, status=201)


class InviteDetailView(AuthenticatedView):
    @extend_schema(operation_id="deleteInvite", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_invite(user=self.user, invite_id=id)
        return Response(status=204)


class AcceptInviteView(AuthenticatedView):
    @extend_schema(operation_id="acceptInvite", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        services.accept_invite(user=self.user, invite_id=id)
        return Response(status=204)


class MemberDetailView(AuthenticatedView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.remove_member(user=self.user, member_id=id)
        return Response(status=204)
