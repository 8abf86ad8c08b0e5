from django.urls import path

from config import urls as production_urls
from dev.account_views import CommissionView, NextBuyerView, PastCallView
from dev.call_views import CallClockView, ScriptedBuyerView
from dev.views import IdTokenView, StorePurchaseView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/buyer", ScriptedBuyerView.as_view()),
    path("dev/call-clock", CallClockView.as_view()),
    path("dev/commission", CommissionView.as_view()),
    path("dev/id-token", IdTokenView.as_view()),
    path("dev/next-buyer", NextBuyerView.as_view()),
    path("dev/past-calls", PastCallView.as_view()),
    path("dev/store/purchases", StorePurchaseView.as_view()),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
