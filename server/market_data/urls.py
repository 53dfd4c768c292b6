from django.urls import path

from market_data.views import PriceListView, RatesView

urlpatterns = [
    path("rates", RatesView.as_view()),
    path("prices", PriceListView.as_view()),
]
