<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Foodtruck Finder</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/apps/mobile/dev/index.bundle?platform=web" defer></script>
  </head>
  <!-- The optional body tags are omitted: Expo would insert the phone's entry point before the closing one. -->
  <div id="root"></div>
</html>
