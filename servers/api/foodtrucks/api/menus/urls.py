from django.urls import path

from foodtrucks.api.menus import views

urlpatterns = [
    path("trucks/<uuid:truck_id>/menu/<uuid:item_id>", views.MenuItemDetailView.as_view()),
    path("trucks/<uuid:truck_id>/menu-order", views.MenuOrderView.as_view()),
]
