from django.urls import path

from daily_paths.views import DailyPathView, DrillAttemptView

urlpatterns = [
    path("daily-path", DailyPathView.as_view()),
    path("daily-path/attempts", DrillAttemptView.as_view()),
]
