<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="navy">#16264A</color>
  <color name="app_background">#F2F4F8</color>
  <color name="selected">#16264A</color>
</resources>
