from django.urls import path

from commissions.views import SectorListView, SectorSelectView, SectorUnlockView

urlpatterns = [
    path("sectors", SectorListView.as_view()),
    path("sectors/<slug:sector_id>/unlock", SectorUnlockView.as_view()),
    path("sectors/<slug:sector_id>/select", SectorSelectView.as_view()),
]
