from django.urls import path

from foodtrucks.api.news import views

urlpatterns = [
    path("news", views.NewsPostListView.as_view()),
    path("news/<uuid:post_id>", views.NewsPostDetailView.as_view()),
    path("trucks/<uuid:truck_id>/news", views.OwnedTruckNewsView.as_view()),
]
