<resources>
    <string name="app_name">Phrasetrail</string>
</resources>
