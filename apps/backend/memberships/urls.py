from django.urls import path

from memberships import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("entitlement/purchases", views.PurchaseView.as_view()),
]
