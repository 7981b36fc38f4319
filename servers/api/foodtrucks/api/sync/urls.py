from django.urls import path

from foodtrucks.api.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
