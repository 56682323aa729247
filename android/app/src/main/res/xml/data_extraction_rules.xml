<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Whatever is not included, the keychain's data store in particular, stays on the phone. -->
<data-extraction-rules>
  <!-- No photos: past 25 MB, Android stops backing the app up altogether. -->
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
