<!--
    Two phones must not share a device ID. Since Android 12, allowBackup="false" disables cloud
    backups but not device-to-device transfers.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
