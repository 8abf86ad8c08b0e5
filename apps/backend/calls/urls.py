from django.urls import path

from calls import views

urlpatterns = [
    path("calls", views.CallStartView.as_view()),
    path("calls/changes", views.CallChangesView.as_view()),
    path("calls/<uuid:call_id>", views.CallView.as_view()),
    path("calls/<uuid:call_id>/end", views.CallEndView.as_view()),
    path("calls/<uuid:call_id>/retry", views.CallRetryView.as_view()),
    path("calls/<uuid:call_id>/share-image", views.ShareImageView.as_view()),
]
