<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only included paths are copied, so the session token never is. -->
<data-extraction-rules>
  <!-- Above 25 MB Android skips the whole backup, so covers/ and backups/ stay out. -->
  <cloud-backup>
    <include domain="file" path="mmkv/" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv/" />
    <include domain="file" path="covers/" />
  </device-transfer>
</data-extraction-rules>
