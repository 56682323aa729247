<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="app_background">#0B1120</color>
  <color name="selected">#FFB224</color>
</resources>
