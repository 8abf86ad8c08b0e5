from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("memberships.urls")),
    path("", include("commissions.urls")),
    path("", include("calls.urls")),
    path("", include("calls.live.urls")),
    path("", include("daily_paths.urls")),
]

handler400 = "config.error_handlers.render_bad_request"
handler404 = "config.error_handlers.render_not_found"
handler500 = "config.error_handlers.render_server_error"
