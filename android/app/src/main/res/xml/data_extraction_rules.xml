<data-extraction-rules>
    <!-- A transfer to a new phone ignores allowBackup. That phone has no key to decrypt the tokens with. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
