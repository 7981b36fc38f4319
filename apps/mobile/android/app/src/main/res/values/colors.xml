<resources>
  <color name="brand">#0066D6</color>
  <color name="primary">#0066D6</color>
  <color name="background">#FFFFFF</color>
</resources>
