<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Whatever is not included, the keychain's data store in particular, stays on the phone. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
</full-backup-content>
