<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 have one rule set for cloud backup and device transfer, so it takes no photos. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
</full-backup-content>
