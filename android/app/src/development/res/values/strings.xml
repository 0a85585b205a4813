<resources>
    <string name="app_name">Phrasetrail Dev</string>
</resources>
