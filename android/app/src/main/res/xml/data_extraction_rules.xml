<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and newer. allowBackup="false" turns cloud backups off, since a guest's data stays
  local. A direct transfer to a new phone takes the app's database and not the sign-in's.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="async-storage/databases/instep/" />
    </device-transfer>
</data-extraction-rules>
