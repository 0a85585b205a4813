<resources>
    <string name="app_name">语迹 Dev</string>
</resources>
