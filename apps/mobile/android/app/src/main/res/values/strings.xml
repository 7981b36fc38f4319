<resources>
  <string name="app_name" translatable="false">Foodtruck Finder</string>
</resources>
