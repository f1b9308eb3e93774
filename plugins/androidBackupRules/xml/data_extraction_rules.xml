<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Cloud backup stops altogether above 25 MB, so it takes no photos. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite/" />
    <include domain="file" path="media/" />
  </device-transfer>
</data-extraction-rules>
