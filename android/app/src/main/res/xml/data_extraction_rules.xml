<?xml version="1.0" encoding="utf-8"?>
<!-- Runs and settings move to a new phone in a direct transfer, and never go to a cloud backup. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The session is encrypted with a Keystore key, which stays on the old phone. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
