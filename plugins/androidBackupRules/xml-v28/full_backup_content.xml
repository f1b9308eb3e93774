<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Cloud backup stops altogether above 25 MB, so it takes no photos. -->
<full-backup-content>
  <include domain="file" path="SQLite/" />
  <include domain="file" path="media/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
