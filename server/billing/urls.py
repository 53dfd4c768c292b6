from django.urls import path

from billing import views

urlpatterns = [
    path("billing/purchases", views.PurchaseListView.as_view()),
    path("billing/apple-notifications", views.AppleNotificationView.as_view()),
]
