from django.urls import path

from foodtrucks.api.images import views

urlpatterns = [path("images", views.ImageListView.as_view())]
