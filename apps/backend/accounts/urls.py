from django.urls import path

from accounts import browser_views, views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/callback", browser_views.relay_provider_response),
    path("me", views.CurrentUserView.as_view()),
    path("unsubscribe/<str:token>", browser_views.unsubscribe_from_summary, name="unsubscribe"),
]
