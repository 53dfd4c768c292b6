from django.urls import path

from travel_offers.views import FlightListView, HotelListView

urlpatterns = [
    path("travel/flights", FlightListView.as_view()),
    path("travel/hotels", HotelListView.as_view()),
]
