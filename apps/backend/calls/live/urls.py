from django.urls import path

from calls.live.views import DrillSpeechView, serve_speech

urlpatterns = [
    path("drills/<slug:drill_id>/speech", DrillSpeechView.as_view()),
    path("speech/<str:token>.wav", serve_speech, name="speech"),
]
