# Needs `npm run dev` with its demo data, and a device set to English.
appId: com.foodtruckfinder.app
name: Find a truck in Graz and follow it
---
- launchApp:
    clearState: true
    permissions:
      all: deny

# The first debug bundle takes a while to build.
- extendedWaitUntil:
    visible: Choose home town
    timeout: 120000
- tapOn: Choose home town
- tapOn: Search for a town
- inputText: Graz
- tapOn: Graz, Styria, Austria
- assertVisible: .*Graz · 10 km.*

- tapOn: List
- tapOn: Trucks, dishes or places
- inputText: Murburger
- pressKey: Enter
- tapOn: Follow Murburger
- tapOn: Murburger, .*
- assertVisible: Unfollow Murburger

- stopApp
- launchApp:
    permissions:
      all: deny
- tapOn: Favourites
- assertVisible: Murburger, .*
