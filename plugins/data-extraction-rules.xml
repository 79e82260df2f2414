<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <!-- Cloud backup needs no rule, because android:allowBackup switches it off. -->
  <device-transfer>
    <!-- The database and the photos. Preferences hold keystore-encrypted values and this phone's tasks. -->
    <include domain="file" path="SQLite" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
