<resources>
  <string name="app_name">Polelux</string>
</resources>
