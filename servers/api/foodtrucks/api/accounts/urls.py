from django.urls import path

from foodtrucks.api.accounts import views
from foodtrucks.api.accounts.deletion_page import AccountDeletionPageView

urlpatterns = [
    path("profile", views.ProfileView.as_view()),
    path("profile/terms-acceptance", views.TermsAcceptanceView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/delete", AccountDeletionPageView.as_view()),
    path("account/export", views.AccountExportView.as_view()),
    path("configuration", views.ConfigurationView.as_view()),
]
