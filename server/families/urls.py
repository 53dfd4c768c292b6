from django.urls import path

from families import views

urlpatterns = [
    path("family", views.FamilyView.as_view()),
    path("family/invites", views.InviteListView.as_view()),
    path("family/invites/<uuid:id>", views.InviteDetailView.as_view()),
    path("family/invites/<uuid:id>/accept", views.AcceptInviteView.as_view()),
    path("family/members/<uuid:id>", views.MemberDetailView.as_view()),
]
