"""The staff's moderation pages. Every change calls a service, so that the apps' caches follow."""

from django.contrib import admin
from django.contrib.auth.models import Group

from foodtrucks.admin.content import EventAdmin, NewsPostAdmin, TruckAdmin
from foodtrucks.admin.reports import ReportAdmin
from foodtrucks.admin.users import UserAdmin
from foodtrucks.models import Event, NewsPost, Report, Truck, User

admin.site.site_header = admin.site.site_title = "Foodtruck Finder"
admin.site.index_title = "Moderation"
admin.site.site_url = None

admin.site.unregister(Group)
admin.site.register(Event, EventAdmin)
admin.site.register(NewsPost, NewsPostAdmin)
admin.site.register(Report, ReportAdmin)
admin.site.register(Truck, TruckAdmin)
admin.site.register(User, UserAdmin)
